import {
  formatCsv,
  idSchema,
  importLayoutSchema,
  importOptionsSchema,
  importProgressSchema,
  importResultSchema,
  listTemplateRows,
  MAX_IMPORT_BYTES,
  type ImportOptions,
} from '@keelmark/core';
import contentDisposition from 'content-disposition';
import {z} from 'zod';

import {processUpload} from '../files/uploads';
import {createFieldError} from '../http/apiError';
import {sendJsonText} from '../http/jsonText';
import {STAFF_ONLY, type Api} from '../http/routeTypes';
import {runImportJob, type ImportJob} from './importProcess';
import {getProgress} from './importProgress';

const kindSchema = importOptionsSchema.pick({kind: true});

interface JobRoute {
  action: ImportJob['action'];
  summary: string;
  fields: z.ZodObject & z.ZodType<ImportOptions>;
  response: z.ZodType;
}

function addJobRoute(api: Api, path: string, {action, summary, fields, response}: JobRoute): void {
  api.post(path, {
    config: {access: STAFF_ONLY, multipartFields: fields},
    schema: {summary, response: {200: response}},
    async handler(request, reply) {
      const json = await processUpload(request, MAX_IMPORT_BYTES, upload => {
        const options = fields.parse(upload.fields) as ImportOptions;
        if (!upload.file) {
          throw createFieldError({file: 'Required'});
        }
        // The socket is silent while the import waits for its turn and runs.
        request.socket.setTimeout(0);
        return runImportJob({
          action,
          options,
          databaseUrl: api.services.databaseUrl,
          filePath: upload.file.path,
          actorId: request.caller.userId,
        });
      });
      return sendJsonText(reply, json);
    },
  });
}

export function addImportRoutes(api: Api): void {
  addJobRoute(api, '/imports', {
    action: 'import',
    summary: 'Import a CSV or XLSX file, or make a dry run of it',
    fields: importOptionsSchema,
    response: importResultSchema,
  });

  addJobRoute(api, '/imports/columns', {
    action: 'inspect',
    summary: "List a file's columns and propose a mapping",
    fields: kindSchema,
    response: importLayoutSchema,
  });

  api.get('/imports/progress', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'Get the progress of a running import',
      querystring: z.object({progressId: idSchema}),
      response: {200: importProgressSchema},
    },
    handler: ({query}) => getProgress(api.services.database, query.progressId),
  });

  api.get('/imports/template.csv', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'Download the template of one kind of import',
      querystring: kindSchema,
      response: {200: {content: {'text/csv': {schema: z.string()}}}},
    },
    handler({query: {kind}}, reply) {
      void reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', contentDisposition(`${kind}.csv`));
      return formatCsv(listTemplateRows(kind));
    },
  });
}
