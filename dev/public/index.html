<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Keelmark</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* On a phone a covered screen keeps its layout, and with it its list's scroll position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* A phone uses `thumbColor` in both positions of a switch. */
      div:has(+ input[role='switch']:checked) {
        background-color: white !important;
      }

      /* Stand-ins for system UI: the date dialog and notification banners. */
      .system-panel {
        color-scheme: light dark;
        box-sizing: border-box;
        border: 0;
        border-radius: 16px;
        background: Canvas;
        color: CanvasText;
        box-shadow: 0 4px 24px rgb(0 0 0 / 30%);
        font:
          14px system-ui,
          sans-serif;
      }
      .system-panel button {
        min-width: 44px;
        min-height: 44px;
        padding: 8px 16px;
        border: 0;
        background: none;
        color: inherit;
        font: inherit;
        cursor: pointer;
      }
      .date-dialog {
        width: 300px;
        padding: 20px 20px 8px;
      }
      .date-dialog input {
        box-sizing: border-box;
        width: 100%;
        height: 48px;
        margin: 12px 0;
        padding: 0 12px;
        font: inherit;
        font-size: 16px;
      }
      .date-dialog .actions {
        text-align: right;
      }
      .notification-banner {
        position: fixed;
        z-index: 1;
        inset: auto 12px 96px;
        display: flex;
        max-width: 420px;
        margin: auto;
      }
      .notification-banner button:first-child {
        flex: 1;
        text-align: left;
        white-space: pre-line;
      }
      .notification-banner button:first-child::first-line {
        font-weight: bold;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
