import {createPageSchema, ERROR_STATUSES, errorBodySchema, sessionSchema} from '@keelmark/core';
import {expect} from 'vitest';
import type {z} from 'zod';

import {HttpClient} from '../support/httpClient';
import {TEST_PASSWORD} from '../support/testLogins';

/** Parses `body`, and fails if it has a field, at any depth, that `schema` does not declare. */
export function parseExactly<Output>(schema: z.ZodType<Output>, body: unknown): Output {
  const parsed = schema.parse(body);
  expect(body).toStrictEqual(parsed);
  return parsed;
}

export async function fetchItems<Item>(
  client: HttpClient,
  path: string,
  itemSchema: z.ZodType<Item>,
) {
  return parseExactly(createPageSchema(itemSchema), await client.get(path)).items;
}

/** Returns the error body of a refused request, after checking that its status matches its code. */
export async function readError(request: Promise<Response>) {
  const response = await request;
  const error = parseExactly(errorBodySchema, await response.json());
  expect(response.status).toBe(ERROR_STATUSES[error.code]);
  return error;
}

export async function signIn(url: string, email: string, password = TEST_PASSWORD) {
  const body = await new HttpClient(url).post('/auth/sign-in', {email, password});
  const session = parseExactly(sessionSchema, body);
  return Object.assign(new HttpClient(url, session.accessToken), {session});
}
