import { Inject, Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { SETTINGS, type Settings } from '../config/settings.ts';
import { ApiError } from '../http/api-error.ts';

const SMTP_TIMEOUT_MS = 8000;

@Injectable()
export class SignInMailer {
  private readonly logger = new Logger(SignInMailer.name);
  private readonly transport: Transporter;

  constructor(@Inject(SETTINGS) { SMTP_URL, MAIL_FROM }: Settings) {
    this.transport = createTransport(
      {
        url: SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
      },
      { from: MAIL_FROM },
    );
  }

  async sendCode(email: string, code: string): Promise<void> {
    const mail = {
      to: email,
      subject: `${code} is your Sheaf code`,
      text: `Enter ${code} in Sheaf to sign in. It works once, for 10 minutes.\n\nIf you didn’t ask for a code, you can ignore this e-mail.`,
    };
    await this.transport
      .sendMail(mail)
      .catch((error: NodeJS.ErrnoException) => {
        this.logger.error(`SMTP delivery failed with ${error.code}`);
        throw new ApiError(
          'unavailable',
          'the mail server did not accept the message',
          { reason: 'mail_failed' },
        );
      });
  }
}
