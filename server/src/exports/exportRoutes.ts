import {hash} from 'node:crypto';
import {
  deadlineFilterSchema,
  EXPORT_FORMATS,
  EXPORT_MIMES,
  ROLES,
  statusReportQuerySchema,
  toUtcCalendarDate,
  type FileMime,
} from '@keelmark/core';
import type {FastifyReply} from 'fastify';

import {describeFileResponse, setDownloadHeaders} from '../files/downloads';
import {listFleetDeadlines} from '../fleet/deadlineQueries';
import {ApiError} from '../http/apiError';
import {idParamsSchema, type Api} from '../http/routeTypes';
import {fetchShipStatus} from '../ships/shipQueries';
import {EXPORT_WRITERS} from './deadlineExports';
import {renderStatusReport} from './statusReport';

const MAX_EXPORT_ROWS = 50_000;

/** As for stored files, the ETag is the SHA-256 of the body, by which the app checks a download. */
function sendGeneratedFile(
  reply: FastifyReply,
  title: string,
  mime: FileMime,
  body: Buffer,
): FastifyReply {
  return setDownloadHeaders(reply, title, mime)
    .header('etag', `"${hash('sha256', body)}"`)
    .send(body);
}

export function addExportRoutes(api: Api): void {
  const {database} = api.services;

  for (const format of EXPORT_FORMATS) {
    api.get(`/fleet/due.${format}`, {
      config: {access: ROLES},
      compress: false,
      schema: {
        summary: `Export the deadlines as ${format.toUpperCase()}`,
        querystring: deadlineFilterSchema,
        response: describeFileResponse([EXPORT_MIMES[format]]),
      },
      async handler({caller, query}, reply) {
        const {items, nextCursor} = await listFleetDeadlines(database, caller, {
          ...query,
          limit: MAX_EXPORT_ROWS,
        });
        if (nextCursor !== null) {
          throw new ApiError(
            'too_large',
            `An export holds at most ${MAX_EXPORT_ROWS.toLocaleString('en-GB')} rows. Filter by state or ship`,
          );
        }
        const today = query.today ?? toUtcCalendarDate(new Date());
        return sendGeneratedFile(
          reply,
          `Due dates ${today}`,
          EXPORT_MIMES[format],
          await EXPORT_WRITERS[format](items, today),
        );
      },
    });
  }

  api.get('/ships/:id/status.pdf', {
    config: {access: ROLES},
    compress: false,
    schema: {
      summary: "Get a ship's status report",
      params: idParamsSchema,
      querystring: statusReportQuerySchema,
      response: describeFileResponse(['application/pdf']),
    },
    async handler({caller, params, query}, reply) {
      const status = await fetchShipStatus(database, caller, params.id);
      const createdOn = toUtcCalendarDate(new Date());
      const report = await renderStatusReport(status, {
        createdOn,
        today: query.today ?? createdOn,
        includesMemoranda: query.memoranda,
      });
      return sendGeneratedFile(
        reply,
        `Status report ${status.ship.name}`,
        'application/pdf',
        report,
      );
    },
  });
}
