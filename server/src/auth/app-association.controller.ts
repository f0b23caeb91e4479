import { Controller, Get, Inject } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { SETTINGS, type Settings } from '../config/settings.ts';
import {
  buildAndroidAssociation,
  buildAppleAssociation,
} from './app-association.ts';
import { Public } from './auth.decorators.ts';

/** Tells iOS and Android that the app may use this domain's passkeys and open its links. */
@Controller('.well-known')
@ApiExcludeController()
export class AppAssociationController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  @Get('apple-app-site-association')
  @Public()
  getAppleAssociation() {
    return buildAppleAssociation(this.settings);
  }

  @Get('assetlinks.json')
  @Public()
  getAndroidAssociation() {
    return buildAndroidAssociation(this.settings);
  }
}
