import { createHash, randomBytes } from 'node:crypto';

export const AGENT_TOKEN_PREFIX = 'shf_';

/** Hexadecimal, so that a user's token never begins with AGENT_TOKEN_PREFIX. */
export function generateToken(): string {
  return randomBytes(24).toString('hex');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function parseBearerToken(authorization = ''): string | undefined {
  return /^Bearer (\S+)$/i.exec(authorization)?.[1];
}
