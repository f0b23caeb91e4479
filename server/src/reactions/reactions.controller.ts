import { Body, Controller, Put } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { Returns } from '../http/decorators.ts';
import {
  reactionListSchema,
  type SetReactionInput,
  setReactionSchema,
} from './reactions.schemas.ts';
import { ReactionsService } from './reactions.service.ts';

@Controller('reactions')
export class ReactionsController {
  constructor(private readonly reactions: ReactionsService) {}

  @Put()
  @AllowAgents()
  @Returns(reactionListSchema)
  setReaction(
    @CurrentActor() actor: Actor,
    @Body({ schema: setReactionSchema }) input: SetReactionInput,
  ) {
    return this.reactions.setReaction(actor, input);
  }
}
