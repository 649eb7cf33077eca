import type {FastifyReply} from 'fastify';

/** Sends an already serialized body, which bypasses the route's response serializer. */
export function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json').send(json);
}
