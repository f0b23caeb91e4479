import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  type OpenAPIObject,
  SwaggerModule,
} from '@nestjs/swagger';
import { z } from 'zod';
import { socketPayloadRegistry } from '../realtime/socket-payloads.ts';
import { errorBodySchema } from './api-error.ts';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const configuration = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Sheaf')
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'Error',
      standardSchema: errorBodySchema,
    })
    .build();
  const document = SwaggerModule.createDocument(app, configuration, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  const { schemas } = z.toJSONSchema(socketPayloadRegistry, {
    uri: id => `#/components/schemas/${id}`,
  });
  for (const [id, { $id: _id, $schema: _dialect, ...schema }] of Object.entries(
    schemas,
  )) {
    Object.assign(document.components?.schemas ?? {}, { [id]: schema });
  }
  return document;
}
