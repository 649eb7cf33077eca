import {expect, type Page} from '@playwright/test';

export const API_PATTERN = '**/api/**';

/** Fails every API request. The page itself still loads, as an installed app does. */
export async function disconnectApi(page: Page) {
  await page.route(API_PATTERN, route => route.abort('internetdisconnected'));
}

/** Removes every intercepted route, and tells the page that the network has changed. */
export async function reconnectApi(page: Page) {
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Every key and value of the app's key-value storage, as one text. */
export function readStorageText(page: Page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(resolve => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keelmark.dev.storage'));
    const entries = await getResult(
      database.transaction('entries').objectStore('entries').getAll(),
    );
    database.close();
    return entries.map(({key, value}) => `${key}=${value}`).join('\n');
  });
}

export function listDeviceFiles(page: Page) {
  return page.evaluate(async () => {
    async function listFiles(directory) {
      const names = [];
      for await (const handle of directory.values()) {
        // The app may remove a directory while it is being listed.
        names.push(
          ...(handle.kind === 'file' ? [handle.name] : await listFiles(handle).catch(() => [])),
        );
      }
      return names;
    }
    return listFiles(await navigator.storage.getDirectory());
  });
}

export function listNotifications(page: Page, state: 'scheduled' | 'displayed') {
  return page.evaluate(
    key => JSON.parse(localStorage.getItem(key) ?? '[]'),
    `keelmark.dev.${state}Notifications`,
  );
}

export async function waitUntilShipStored(page: Page, ship, extraSections = []) {
  for (const section of ['status', 'documents', 'surveys', 'checklists', ...extraSections]) {
    await expect.poll(() => readStorageText(page)).toContain(`/ship/${ship.id}/${section}=`);
  }
  await expect.poll(() => readStorageText(page)).toMatch(new RegExp(`/fleet/ships=.*${ship.id}`));
}
