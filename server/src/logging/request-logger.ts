import { ConsoleLogger, type LogLevel } from '@nestjs/common';
import type { Request, Response } from 'express';
import { pinoHttp } from 'pino-http';
import type { Settings } from '../config/settings.ts';

const NEST_LOG_LEVELS: Record<Settings['LOG_LEVEL'], LogLevel[]> = {
  silent: [],
  error: ['fatal', 'error'],
  warn: ['fatal', 'error', 'warn'],
  info: ['fatal', 'error', 'warn', 'log'],
};

export function createApplicationLogger({
  LOG_LEVEL,
}: Settings): ConsoleLogger {
  return new ConsoleLogger({
    json: true,
    logLevels: NEST_LOG_LEVELS[LOG_LEVEL],
  });
}

/** Logs the route pattern, because paths, queries and headers can hold tokens and user text. */
export function createRequestLogger({ LOG_LEVEL }: Settings) {
  return pinoHttp<Request, Response>({
    level: LOG_LEVEL,
    serializers: {
      req: () => undefined,
      res: () => undefined,
      err: () => undefined,
    },
    customSuccessMessage: describeRequest,
    customErrorMessage: describeRequest,
  });
}

function describeRequest(request: Request, response: Response): string {
  return `${request.method} ${request.route?.path ?? '(no route)'} ${response.statusCode}`;
}
