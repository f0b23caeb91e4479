import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import type { Actor } from '../access/actor.ts';
import { AllowAgents, CurrentActor } from '../auth/auth.decorators.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import {
  commentSchema,
  type CreateCommentInput,
  createCommentSchema,
  type CreateThreadInput,
  createThreadSchema,
  type ListThreadsQuery,
  listThreadsSchema,
  threadPageSchema,
  threadSchema,
  type UpdateCommentInput,
  updateCommentSchema,
  type UpdateThreadInput,
  updateThreadSchema,
} from './comments.schemas.ts';
import { CommentsService } from './comments.service.ts';
import { ThreadsService } from './threads.service.ts';

@Controller()
export class CommentsController {
  constructor(
    private readonly threads: ThreadsService,
    private readonly comments: CommentsService,
  ) {}

  @Get('items/:id/threads')
  @AllowAgents()
  @Returns(threadPageSchema)
  listThreads(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Query({ schema: listThreadsSchema }) query: ListThreadsQuery,
  ) {
    return this.threads.listThreads(actor, itemId, query.cursor);
  }

  @Post('items/:id/threads')
  @AllowAgents()
  @Returns(threadSchema, 201)
  createThread(
    @CurrentActor() actor: Actor,
    @IdParam() itemId: string,
    @Body({ schema: createThreadSchema }) input: CreateThreadInput,
  ) {
    return this.comments.createThread(actor, itemId, input);
  }

  @Get('threads/:id')
  @AllowAgents()
  @Returns(threadSchema)
  getThread(@CurrentActor() actor: Actor, @IdParam() threadId: string) {
    return this.threads.getThread(actor, threadId);
  }

  @Patch('threads/:id')
  @AllowAgents()
  @Returns(threadSchema)
  updateThread(
    @CurrentActor() actor: Actor,
    @IdParam() threadId: string,
    @Body({ schema: updateThreadSchema }) input: UpdateThreadInput,
  ) {
    return this.threads.setResolved(actor, threadId, input.resolved);
  }

  @Post('threads/:id/comments')
  @AllowAgents()
  @Returns(commentSchema, 201)
  createReply(
    @CurrentActor() actor: Actor,
    @IdParam() threadId: string,
    @Body({ schema: createCommentSchema }) input: CreateCommentInput,
  ) {
    return this.comments.createReply(actor, threadId, input);
  }

  @Patch('comments/:id')
  @AllowAgents()
  @Returns(commentSchema)
  updateComment(
    @CurrentActor() actor: Actor,
    @IdParam() commentId: string,
    @Body({ schema: updateCommentSchema }) input: UpdateCommentInput,
  ) {
    return this.comments.updateComment(actor, commentId, input.body);
  }

  @Delete('comments/:id')
  @AllowAgents()
  @ReturnsNoContent()
  deleteComment(@CurrentActor() actor: Actor, @IdParam() commentId: string) {
    return this.comments.deleteComment(actor, commentId);
  }
}
