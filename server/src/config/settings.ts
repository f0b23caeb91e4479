import path from 'node:path';
import { z } from 'zod';
import { SERVER_DIRECTORY } from './server-directory.ts';
import { StartupError } from './startup-error.ts';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('set it to a PostgreSQL address')
    .regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'set it to an smtp:// or smtps:// address',
  }),
  MAIL_FROM: z.string('set it to the sender address of sign-in mail').min(3),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'set it to the address at which users reach Sheaf',
    })
    .transform(url => new URL(url).origin),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  WEB_BUILD_DIRECTORY: z
    .string()
    .default(path.join(SERVER_DIRECTORY, '../web/dist')),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  QUIP_API_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://platform.quip.com'),
  APPLE_TEAM_ID: z.string().optional(),
  /** Comma-separated SHA-256 fingerprints of the Android signing certificates. */
  ANDROID_CERTIFICATE_FINGERPRINTS: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The injection token of `Settings`. */
export const SETTINGS = Symbol('Settings');

export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(
    issue => `${issue.path.join('.')} (${issue.message})`,
  );
  throw new StartupError(`Missing or invalid settings: ${problems.join(', ')}`);
}
