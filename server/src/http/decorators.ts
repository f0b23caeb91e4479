import {
  applyDecorators,
  HttpCode,
  Param,
  SerializeOptions,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';
import { idSchema } from './common.schemas.ts';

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

export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idSchema });
}
