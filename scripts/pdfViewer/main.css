@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

html {
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

body {
  margin: 0;
}

.container {
  position: absolute;
  inset: 0;
  overflow: auto;
  outline: none;
  /* pdf.js handles pinch gestures, so that pages are redrawn at the new scale. */
  touch-action: pan-x pan-y;
}

/* A document must not navigate the web view. */
.annotationLayer .linkAnnotation {
  display: none;
}
