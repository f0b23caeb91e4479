import {
  applyDecorators,
  HttpCode,
  Param,
  SerializeOptions,
} from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiNoContentResponse,
  ApiOkResponse,
  ApiResponse,
} from '@nestjs/swagger';
import type { z } from 'zod';
import { idSchema } from './common.schemas.ts';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

/** Filters the response through `schema` and documents it in OpenAPI. */
export function Returns(schema: z.ZodType, status = 200): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema: schema }),
    SerializeOptions({ schema }),
  );
}

export function ReturnsNoContent(): MethodDecorator {
  return applyDecorators(HttpCode(204), ApiNoContentResponse());
}

export function ReturnsFile(...mediaTypes: string[]): MethodDecorator {
  return ApiOkResponse({
    content: Object.fromEntries(
      mediaTypes.map(type => [type, { schema: BINARY_SCHEMA }]),
    ),
  });
}

export function AcceptsBytes(): MethodDecorator {
  return applyDecorators(
    ApiConsumes('application/octet-stream'),
    ApiBody({ schema: BINARY_SCHEMA }),
  );
}

export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
