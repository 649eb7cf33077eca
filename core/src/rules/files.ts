import type {AttachmentMime} from '../schemas/enums';

const MEBIBYTE = 1024 * 1024;

export const MAX_ATTACHMENT_BYTES = 20 * MEBIBYTE;
export const MAX_DOCUMENT_BYTES = 100 * MEBIBYTE;
/** Per ship and company. */
export const MAX_ATTACHMENT_COUNT = 200;
/** Images with a longer side are downscaled before upload. */
export const MAX_IMAGE_SIDE_PIXELS = 2000;
/** Number of leading bytes that `detectFileType` inspects. */
export const FILE_HEADER_BYTES = 1024 + '%PDF'.length;

export type DetectedFileType = AttachmentMime | 'image/heic';

const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'heim', 'heis', 'mif1', 'msf1'];

/** Detects the media type from a file's leading bytes; null for any unsupported type. */
export function detectFileType(header: Uint8Array): DetectedFileType | null {
  const text = String.fromCharCode(...header.subarray(0, FILE_HEADER_BYTES));
  if (text.startsWith('\xff\xd8\xff')) {
    return 'image/jpeg';
  }
  if (text.startsWith('\x89PNG\r\n\x1a\n')) {
    return 'image/png';
  }
  if (text.slice(4, 8) === 'ftyp' && HEIC_BRANDS.includes(text.slice(8, 12))) {
    return 'image/heic';
  }
  // PDF readers accept a signature that starts anywhere in the first 1,024 bytes.
  return text.includes('%PDF-') ? 'application/pdf' : null;
}

export const FILE_EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'text/markdown': 'md',
  'text/csv': 'csv',
  'text/calendar': 'ics',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': 'xlsx',
} as const;
export type FileMime = keyof typeof FILE_EXTENSIONS;

/** Keeps a name of four-byte characters under the usual limit of 255 bytes. */
const MAX_FILE_NAME_CHARACTERS = 60;

/** Builds a readable file name from `title` that is valid on every file system. */
export function createFileName(title: string, mime: FileMime): string {
  const words = title.replace(/[\p{Cc}\p{Cf}\s/\\:*?"<>|%#]+/gu, ' ').replace(/^[ .]+/, '');
  const baseName = Array.from(words).slice(0, MAX_FILE_NAME_CHARACTERS).join('').trim();
  return `${baseName || 'Document'}.${FILE_EXTENSIONS[mime]}`;
}
