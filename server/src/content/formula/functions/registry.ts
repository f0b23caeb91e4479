import { AGGREGATE_FUNCTIONS } from './aggregate.ts';
import type { FunctionDefinition } from './definition.ts';

export const FUNCTIONS = new Map<string, FunctionDefinition>(
  Object.entries({ ...AGGREGATE_FUNCTIONS }),
);
