import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { describeError } from '../logging/describe-error.ts';
import { convertToApiError } from './api-error.ts';

/** Answers a request, or acknowledges a socket event, with the error's body. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { status, body } = convertToApiError(error);
    if (body.code === 'internal_error') {
      this.logger.error(describeError(error));
    }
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
