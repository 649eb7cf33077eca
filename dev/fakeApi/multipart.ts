import type {IncomingMessage} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {Busboy} from '@fastify/busboy';

import {RouteError} from './route';

/** Reads the text fields and the file of a multipart body. */
export async function readMultipart(message: IncomingMessage) {
  const contentType = message.headers['content-type'];
  if (!contentType?.startsWith('multipart/form-data')) {
    throw new RouteError('unsupported_type', 'Send this request as multipart/form-data');
  }
  const fields: Record<string, string> = {};
  const files = new Map<string, Promise<Buffer>>();
  const parser = new Busboy({headers: {'content-type': contentType}});
  parser.on('field', (name, value) => {
    fields[name] = value;
  });
  parser.on('file', (name, stream) => files.set(name, buffer(stream)));
  await pipeline(message, parser);
  return {fields, file: await files.get('file')};
}
