export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}

/** Reads a file that buildPdfViewer.ts embedded in the page. */
export function readResource(name: string): Uint8Array<ArrayBuffer> {
  const base64 = document.getElementById(name)?.textContent;
  if (!base64) {
    throw new Error(`Resource is not embedded: name=${name}`);
  }
  return decodeBase64(base64);
}

/** The `BinaryDataFactory` through which pdf.js loads CMaps, standard fonts and decoders. */
export class EmbeddedDataFactory {
  fetch({filename}: {filename: string}): Promise<Uint8Array> {
    return Promise.resolve(filename).then(readResource);
  }
}
