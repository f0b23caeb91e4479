import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { describeError } from '../logging/describe-error.ts';
import { type ApiError, convertToApiError } from './api-error.ts';

/** Returns what the client is told, and logs an unexpected error. */
export function reportError(error: unknown): ApiError {
  const apiError = convertToApiError(error);
  if (apiError.body.code === 'internal_error') {
    Logger.error(describeError(error), 'Request');
  }
  return apiError;
}

/** Answers a request, or acknowledges a socket event, with the error's body. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const { status, body } = reportError(error);
    if (host.getType() === 'ws') {
      host.getArgs().find(argument => typeof argument === 'function')?.({
        error: body,
      });
      return;
    }
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.locals.errorBody = body;
    response.status(status).json(body);
  }
}
