import {expect, test} from 'vitest';

import {createFileName, detectFileType} from '../src';

test.each([
  ['a PDF signature', 'application/pdf', '%PDF-1.7'],
  ['a PDF signature at offset 1023', 'application/pdf', `${' '.repeat(1023)}%PDF-2.0`],
  ['a PDF signature at offset 1024', null, `${' '.repeat(1024)}%PDF-2.0`],
  ['a JPEG signature', 'image/jpeg', '\xff\xd8\xff\xe1'],
  ['a JPEG whose comment mentions %PDF-', 'image/jpeg', '\xff\xd8\xff\xfe%PDF-'],
  ['a PNG signature', 'image/png', '\x89PNG\r\n\x1a\n'],
  ['a HEIC brand', 'image/heic', '\0\0\0\x18ftypheic'],
  ['an MP4 brand', null, '\0\0\0\x18ftypmp42'],
  ['HTML', null, '<!doctype html>'],
  ['an empty file', null, ''],
])('%s is detected as %s', (_, expected, header) => {
  expect(detectFileType(Buffer.from(header, 'latin1'))).toBe(expected);
});

test.each([
  ['Bunker plan', 'Bunker plan.pdf'],
  ['../../plans/deck', 'plans deck.pdf'],
  ['Load Line: "A/B"?', 'Load Line A B.pdf'],
  ['Report\r\n\u202eexe', 'Report exe.pdf'],
  ['船級証書', '船級証書.pdf'],
  ['...', 'Document.pdf'],
])('the title %j gives the file name %s', (title, expected) => {
  expect(createFileName(title, 'application/pdf')).toBe(expected);
});

test('a long title gives a well-formed name of at most 255 bytes', () => {
  const fileName = createFileName(`a${'🚢'.repeat(200)}`, 'image/jpeg');
  expect(fileName).toMatch(/^a🚢+\.jpg$/u);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
