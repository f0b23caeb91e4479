import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns } from '../http/decorators.ts';
import { workspaceSchema } from '../workspaces/workspaces.schemas.ts';
import {
  type SubmitReceiptInput,
  submitReceiptSchema,
  usageSchema,
} from './billing.schemas.ts';
import { BillingService } from './billing.service.ts';

@Controller('workspaces/:id')
export class BillingController {
  constructor(private readonly billing: BillingService) {}

  @Get('usage')
  @Returns(usageSchema)
  getUsage(@CurrentActor() actor: Actor, @IdParam() workspaceId: string) {
    return this.billing.getUsage(actor, workspaceId);
  }

  @Post('receipts')
  @Returns(workspaceSchema)
  submitReceipt(
    @CurrentActor() actor: Actor,
    @IdParam() workspaceId: string,
    @Body({ schema: submitReceiptSchema }) input: SubmitReceiptInput,
  ) {
    return this.billing.applyReceipt(actor, workspaceId, input.receipt);
  }
}
