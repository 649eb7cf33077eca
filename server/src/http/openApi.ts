import type {SwaggerOptions} from '@fastify/swagger';
import {errorBodySchema} from '@keelmark/core';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';

import packageJson from '../../package.json' with {type: 'json'};

export const openApiOptions: SwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: {title: 'Keelmark API', version: packageJson.version},
    components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
  },
  transform(input) {
    const {access = [], multipartFields} = input.route.config ?? {};
    const multipartBody = multipartFields && {
      consumes: ['multipart/form-data'],
      body: multipartFields.extend({file: z.file().optional()}),
    };
    const schema = {
      ...input.schema,
      ...multipartBody,
      description: `Access: ${[access].flat().join(', ')}.`,
      security: access === 'public' ? [] : [{bearer: []}],
      response: {...(input.schema.response as object), default: errorBodySchema},
    };
    return jsonSchemaTransform({...input, schema});
  },
};
