import { Controller, Get } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import { slidePageSchema } from './rendering.schemas.ts';
import { RenderingService } from './rendering.service.ts';

@Controller('items/:id/slides')
export class SlidesController {
  constructor(private readonly rendering: RenderingService) {}

  @Get()
  @AllowAgents()
  @Returns(slidePageSchema)
  listSlides(@CurrentActor() actor: Actor, @IdParam() deckId: string) {
    return this.rendering.listSlides(actor, deckId);
  }
}
