import { Body, Controller, Delete, Get, Patch } from '@nestjs/common';
import type { UserActor } from '../access/actor.ts';
import { CurrentActor } from '../auth/auth.decorators.ts';
import { Returns, ReturnsNoContent } from '../http/decorators.ts';
import { AccountsService } from './accounts.service.ts';
import {
  type UpdateUserInput,
  updateUserSchema,
  userSchema,
} from './users.schemas.ts';
import { UsersService } from './users.service.ts';

@Controller('users/me')
export class UsersController {
  constructor(
    private readonly users: UsersService,
    private readonly accounts: AccountsService,
  ) {}

  @Get()
  @Returns(userSchema)
  getCurrentUser(@CurrentActor() actor: UserActor) {
    return this.users.getUser(actor.id);
  }

  @Patch()
  @Returns(userSchema)
  updateCurrentUser(
    @CurrentActor() actor: UserActor,
    @Body({ schema: updateUserSchema }) input: UpdateUserInput,
  ) {
    return this.users.updateUser(actor.id, input);
  }

  @Delete()
  @ReturnsNoContent()
  deleteCurrentUser(@CurrentActor() actor: UserActor) {
    return this.accounts.deleteAccount(actor.id);
  }
}
