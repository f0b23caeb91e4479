export interface WorkerTask<Input, Output> {
  moduleUrl: string;
  handler: (input: Input) => Output;
}

/**
 * `handler` must be a named export of the module at `moduleUrl` (pass `import.meta.url`), and that
 * module must not import NestJS. Input and output are copied by structured clone, which drops an
 * error's class: return an expected failure as a value.
 */
export function defineWorkerTask<Input, Output>(
  moduleUrl: string,
  handler: (input: Input) => Output,
): WorkerTask<Input, Output> {
  return { moduleUrl, handler };
}
