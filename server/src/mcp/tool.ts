import type {
  StandardSchemaWithJSON,
  ToolAnnotations,
} from '@modelcontextprotocol/server';
import type { z } from 'zod';
import type { AgentActor } from '../access/actor.ts';
import { createValidationError } from '../http/validation.pipe.ts';

export const READ_ONLY: ToolAnnotations = {
  readOnlyHint: true,
  destructiveHint: false,
  openWorldHint: false,
};
export const ADDITIVE: ToolAnnotations = { ...READ_ONLY, readOnlyHint: false };
export const DESTRUCTIVE: ToolAnnotations = {
  ...ADDITIVE,
  destructiveHint: true,
};

interface ToolDefinition<Schema, Input> {
  name: string;
  description: string;
  annotations: ToolAnnotations;
  inputSchema: Schema;
  runTool: (
    agent: AgentActor,
    input: Input,
  ) => Promise<Record<string, unknown>>;
}

export type Tool = ToolDefinition<StandardSchemaWithJSON, unknown>;

/**
 * The SDK gets the JSON Schema only, and the tool validates its own input, so that an invalid call
 * has the error format of the REST API and reaches the activity log.
 */
export function defineTool<Schema extends z.ZodObject>({
  inputSchema,
  runTool,
  ...definition
}: ToolDefinition<Schema, z.output<Schema>>): Tool {
  const { version, vendor, jsonSchema } = inputSchema['~standard'];
  return {
    ...definition,
    inputSchema: {
      '~standard': {
        version,
        vendor,
        jsonSchema,
        validate: value => ({ value }),
      },
    },
    async runTool(agent, input) {
      const result = inputSchema.safeParse(input);
      if (!result.success) {
        throw createValidationError(result.error.issues);
      }
      return runTool(agent, result.data);
    },
  };
}
