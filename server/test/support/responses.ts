import {readPdfText, readXlsxXml} from './fileReaders';

/** Generated files are compressed or timestamped, so tests search and compare their text. */
const TEXT_EXTRACTORS = {
  'status.pdf': readPdfText,
  'due.xlsx': readXlsxXml,
  'due.ics': bytes => bytes.toString().replace(/^DTSTAMP:.*/gm, ''),
};

/**
 * Sends a request, and returns its status, its ETag and its body, parsed when it is JSON. For a
 * generated file, returns its status and its text.
 */
export async function fetchResult(client, method, path, body?, headers?) {
  const response = await client.send(method, path, body, headers);
  const extractText = TEXT_EXTRACTORS[new URL(response.url).pathname.split('/').at(-1)];
  if (extractText && method === 'GET' && response.ok) {
    const bytes = Buffer.from(await response.arrayBuffer());
    return {status: response.status, body: await extractText(bytes)};
  }
  const text = await response.text();
  const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    etag: response.headers.get('etag'),
    body: isJson ? JSON.parse(text) : text,
  };
}

export async function fetchStatus(client, method, path, body?, headers?) {
  return (await fetchResult(client, method, path, body, headers)).status;
}

export async function listItems(client, path) {
  return (await client.get(path)).items;
}

export async function listIds(client, path) {
  return (await listItems(client, path)).map(({id}) => id);
}

export function runInParallel(count, task) {
  return Promise.all(Array.from({length: count}, (_, index) => task(index)));
}

/** Counts the occurrences of each value, such as `{201: 1, 409: 2}`. */
export function countValues(values) {
  const counts = {};
  for (const value of values) {
    counts[value] = (counts[value] ?? 0) + 1;
  }
  return counts;
}
