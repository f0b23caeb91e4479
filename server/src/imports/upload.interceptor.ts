import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  PayloadTooLargeException,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Request } from 'express';
// Declares `Request.file` and `Express.Multer`.
import type {} from 'multer';
import { finalize } from 'rxjs';
import { MAX_IMPORT_UPLOAD_BYTES } from '../content/limits.ts';
import { ApiError } from '../http/api-error.ts';
import { reportError } from '../http/error.filter.ts';

const MAX_FIELD_BYTES = 1000;

/** Streams the multipart field `file` to a temporary file, and deletes it when the handler ends. */
@Injectable()
export class UploadInterceptor extends FileInterceptor('file', {
  dest: tmpdir(),
  defParamCharset: 'utf8',
  limits: {
    fileSize: MAX_IMPORT_UPLOAD_BYTES,
    files: 1,
    fields: 10,
    fieldSize: MAX_FIELD_BYTES,
  },
}) {
  override async intercept(context: ExecutionContext, next: CallHandler) {
    const request = context.switchToHttp().getRequest<Request>();
    try {
      if (
        Number(request.headers['content-length']) >
        MAX_IMPORT_UPLOAD_BYTES + 10 * MAX_FIELD_BYTES
      ) {
        throw new PayloadTooLargeException();
      }
      const response = await super.intercept(context, next);
      return response.pipe(
        finalize(
          () =>
            request.file &&
            void rm(request.file.path, { force: true }).catch(reportError),
        ),
      );
    } catch (error) {
      throw error instanceof PayloadTooLargeException
        ? new ApiError(
            'payload_too_large',
            `upload exceeds MAX_IMPORT_UPLOAD_BYTES (${MAX_IMPORT_UPLOAD_BYTES})`,
            { reason: 'upload_too_large' },
          )
        : error;
    }
  }
}
