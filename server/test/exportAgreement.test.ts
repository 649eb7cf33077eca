import {EXPORT_FORMATS, getDisplayState, STATE_LABELS} from '@keelmark/core';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {loadDemoFleet} from '../../dev/demo/loadDemoFleet';
import {createStaffClient} from '../../dev/support/backend';
import {HttpClient} from '../../dev/support/httpClient';
import {describeItem} from '../src/exports/exportText';
import {
  createEntry,
  readExportEntries,
  readReportEntries,
  selectExportedFields,
  sortEntries,
} from './support/deadlineReaders';
import {fetchFile} from './support/fileReaders';
import {startServerProcess} from './support/processes';
import {listItems} from './support/responses';
import {backend, setUpBackend} from './support/testBackend';

const TODAY = '2024-02-29';

// Staff can read the demo fleet's drafts, so a draft in any output would be an extra entry.
let staffClient;
let expectedEntries;

setUpBackend();
beforeAll(async () => {
  await loadDemoFleet(backend, TODAY);
  staffClient = await createStaffClient(backend, 'exporter@example.test');
  expectedEntries = (await listItems(staffClient, '/fleet/due?limit=1000')).map(deadline =>
    createEntry(
      deadline.shipName,
      describeItem(deadline),
      deadline.dueDate,
      STATE_LABELS[getDisplayState(deadline, TODAY)],
    ),
  );
  expect(expectedEntries.length).toBeGreaterThan(100);
}, 180_000);

describe.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('with the server in %s', timeZone => {
  let server;
  let client;

  beforeAll(async () => {
    server = await startServerProcess({TZ: timeZone});
    client = new HttpClient(server.url, staffClient.accessToken);
  });
  afterAll(() => server.stop());

  test.each(EXPORT_FORMATS)("the %s export equals the demo fleet's due table", async format => {
    const file = await fetchFile(client, `/fleet/due.${format}?today=${TODAY}`);
    expect(await readExportEntries(format, file)).toEqual(
      selectExportedFields(format, expectedEntries),
    );
  });

  test("the ships' reports together equal the demo fleet's due table", async () => {
    const entries = [];
    for (const {id, name} of await listItems(client, '/ships')) {
      const report = await fetchFile(client, `/ships/${id}/status.pdf?today=${TODAY}`);
      entries.push(...(await readReportEntries(name, report)));
    }
    expect(sortEntries(entries)).toEqual(sortEntries(expectedEntries));
  });
});
