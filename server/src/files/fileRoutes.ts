import {COLLECTION_PATHS} from '@keelmark/core';
import type {FastifyContextConfig} from 'fastify';
import type {z} from 'zod';

import type {Caller} from '../access/access';
import {idParamsSchema, type Api} from '../http/routeTypes';
import {ENTITIES, type StoredRecord} from '../records/entities';
import {createOnce} from '../records/idempotentCreate';
import {getReadableRecord} from '../records/recordQueries';
import {changeRecord} from '../records/recordRoutes';
import type {RecordWriter} from '../records/recordWriter';
import {describeFileResponse, sendStoredContent} from './downloads';
import type {TemporaryFile} from './fileStore';
import {processUpload} from './uploads';

// The upload and download routes that documents and attachments share.

type FileEntity = 'document' | 'attachment';

interface FileRouteOptions<Name extends FileEntity> {
  entity: Name;
  access: FastifyContextConfig['access'];
}

export function addDownloadRoute(api: Api, {entity, access}: FileRouteOptions<FileEntity>): void {
  api.get(`${COLLECTION_PATHS[entity]}/:id/file`, {
    config: {access},
    compress: false,
    schema: {
      summary: `Download one ${entity}`,
      params: idParamsSchema,
      response: describeFileResponse(ENTITIES[entity].schema.shape.mime.options),
    },
    handler: async ({caller, params}, reply) =>
      sendStoredContent(
        reply,
        await getReadableRecord(api.services.database, caller, entity, params.id),
      ),
  });
}

export function addUploadRoute<
  Name extends FileEntity,
  Fields extends z.ZodObject & z.ZodType<{id?: string}>,
>(
  api: Api,
  options: FileRouteOptions<Name> & {
    maxFileBytes: number;
    fields: Fields;
    create: (
      writer: RecordWriter,
      input: z.output<Fields> & {shipId: string},
      file: TemporaryFile | undefined,
      caller: Caller,
    ) => Promise<StoredRecord<Name>>;
  },
): void {
  const {entity, access, maxFileBytes, fields, create} = options;
  const responseSchema: z.ZodType = ENTITIES[entity].schema;

  api.post(`/ships/:id${COLLECTION_PATHS[entity]}`, {
    config: {access, multipartFields: fields},
    schema: {
      summary: `Upload one ${entity}`,
      params: idParamsSchema,
      response: {200: responseSchema, 201: responseSchema},
    },
    async handler(request, reply) {
      const {
        caller,
        params: {id: shipId},
      } = request;
      // Checked before the body is read, so that a refused upload is never written to disk.
      await getReadableRecord(api.services.database, caller, 'ship', shipId);

      const {status, record} = await processUpload(request, maxFileBytes, upload => {
        const input = fields.parse(upload.fields);
        return changeRecord(request, 'ship', shipId, writer =>
          createOnce(writer, {entity, id: input.id, shipId}, () =>
            create(writer, {...input, shipId}, upload.file, caller),
          ),
        );
      });
      // A repeated id can name an attachment of a company that the caller has since left.
      return reply
        .status(status)
        .send(await getReadableRecord(api.services.database, caller, entity, record.id));
    },
  });
}
