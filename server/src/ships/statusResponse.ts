import type {FastifyReply} from 'fastify';
import {sql} from 'kysely';

import {canReadShip} from '../access/access';
import {defineReaderStatement} from '../access/readerStatements';
import {createNotFoundError} from '../http/apiError';
import {sendGzippedJson, sendJsonText} from '../http/jsonText';
import {fetchShipStatusJson} from './shipQueries';

const findStoredStatus = defineReaderStatement<{shipId: string}, {gzippedJson: Buffer}>(
  {shipId: 'uuid'},
  (reader, {shipId}) => sql`
    select "gzippedJson" from ship_statuses
    where id = ${shipId} and ${canReadShip(reader, 'ship_statuses.id')}
  `,
);

/** Staff see drafts, so their status is built on request. All others get the read model's. */
export async function sendShipStatus(reply: FastifyReply, shipId: string): Promise<FastifyReply> {
  const {caller} = reply.request;
  const {database} = reply.server.services;
  if (caller.role === 'staff') {
    return sendJsonText(reply, await fetchShipStatusJson(database, caller, shipId));
  }
  const status = await findStoredStatus(database, caller, {shipId});
  if (!status) {
    throw createNotFoundError();
  }
  return sendGzippedJson(reply, status.gzippedJson);
}
