import { Body, Controller, Put } from '@nestjs/common';
import type { UserActor } from '../../access/actor.ts';
import { CurrentActor } from '../../auth/auth.decorators.ts';
import { ReturnsNoContent } from '../../http/decorators.ts';
import {
  type RegisterDeviceInput,
  registerDeviceSchema,
} from './push.schemas.ts';
import { PushService } from './push.service.ts';

@Controller('push')
export class PushController {
  constructor(private readonly push: PushService) {}

  @Put('token')
  @ReturnsNoContent()
  registerDevice(
    @CurrentActor() actor: UserActor,
    @Body({ schema: registerDeviceSchema }) input: RegisterDeviceInput,
  ) {
    return this.push.registerDevice(actor.sessionId, input.token);
  }
}
