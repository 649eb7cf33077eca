import {randomUUID} from 'node:crypto';
import fc from 'fast-check';

// Generates field values from the JSON Schemas in the server's OpenAPI document.

const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** Every field gets each of these. */
export const BASIC_INVALID_VALUES = [null, {nested: [1]}, 'a\0b', '2023-02-30', 1e30, 2 ** 31];

export const invalidValueArbitrary = fc.oneof(
  fc.constantFrom(true, [], [null], ['a', 'b'], {toString: null}, -1, 0, 1.5, 2 ** 53),
  fc.constantFrom('', ' ', '\ud800', '__proto__', 'constructor', '%', '\\', "'", '{', 'a\r\nb'),
  fc.constantFrom('0000-01-01', '9999-12-31', '2023-13-01', 'infinity', '2023-01-01T00:00:00Z'),
  fc.constantFrom('1e999', 'NaN', '9'.repeat(40), 'x'.repeat(5000), `${NIL_ID},`, NIL_ID),
  fc.string({unit: 'binary'}),
  fc.jsonValue({maxDepth: 2}),
);

function getNonNullSchema(schema) {
  return schema.anyOf?.[0] ?? schema;
}

/** Lists an operation's query parameters or body fields as `{name, schema, required}`. */
export function listFields({parameters = [], requestBody}) {
  if (!requestBody) {
    return parameters.filter(parameter => parameter.in === 'query');
  }
  const {properties, required = []} = getNonNullSchema(
    Object.values(requestBody.content)[0].schema,
  );
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    schema,
    required: required.includes(name),
  }));
}

export function generateValidValue(fieldSchema) {
  const schema = getNonNullSchema(fieldSchema);
  if (schema.type === 'array') {
    return [];
  }
  return schema.enum?.[0] ?? (schema.format === 'date' ? '2022-06-01' : randomUUID().slice(0, 13));
}

/**
 * Extreme values that satisfy one field's schema. They pass validation, so their combinations reach
 * the services and the database's constraints.
 */
export function createBoundaryArbitrary(fieldSchema, recordIds) {
  const {anyOf, type, format, minimum, maximum, maxLength = 2, items, properties} = fieldSchema;
  const recurse = schema => createBoundaryArbitrary(schema, recordIds);
  if (anyOf || Array.isArray(type)) {
    return fc.oneof(...(anyOf ?? type.map(name => ({type: name}))).map(recurse));
  }
  if (fieldSchema.enum) {
    return fc.constantFrom(...fieldSchema.enum);
  }
  switch (format ?? type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.constantFrom(minimum, maximum);
    case 'date':
      return fc.constantFrom('1800-01-01', '2020-02-29', '2022-06-01', '2200-12-31');
    case 'uuid':
      return fc.constantFrom(NIL_ID, ...recordIds);
    case 'array':
      return fc.array(recurse(items), {maxLength: 2});
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([name, schema]) => [
            name,
            fc.oneof(
              {arbitrary: recurse(schema), weight: 3},
              fc.constantFrom(...BASIC_INVALID_VALUES),
            ),
          ]),
        ),
      );
    default:
      return fc.constantFrom(
        'MT',
        '\\u0000"{}',
        '=\x01\u202e😀',
        '船'.repeat(Math.min(maxLength, 1000)),
      );
  }
}

/** Derives cursors from `cursor` that are truncated, or have one sort key replaced. */
export function listBrokenCursors(cursor) {
  const keys = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  const replacements = [...BASIC_INVALID_VALUES, '', '\ud800', '0000-01-01', '9'.repeat(19)];
  const payloads = keys.flatMap((_, index) => replacements.map(value => keys.with(index, value)));
  return [
    cursor.slice(0, -3),
    ...[...payloads, [], [...keys, ...keys], null].map(payload =>
      Buffer.from(JSON.stringify(payload)).toString('base64url'),
    ),
  ];
}
