import { z } from 'zod';

export const socketPayloadRegistry = z.registry<{ id: string }>();

/** Publishes `schema` as the OpenAPI component `id`, from which the app's type is generated. */
export function registerSocketPayload<Schema extends z.ZodType>(
  id: string,
  schema: Schema,
): Schema {
  socketPayloadRegistry.add(schema, { id });
  return schema;
}
