import { describeError, hasErrorCode, hasErrorReason } from '../../api/errors';

export function describeSignInError(error: unknown): string {
  if (hasErrorReason(error, 'code_incorrect')) {
    return 'That code isn’t right. Try again.';
  }
  if (hasErrorReason(error, 'code_expired')) {
    return 'That code has expired. Send a new one.';
  }
  if (hasErrorReason(error, 'mail_failed')) {
    return 'We couldn’t send the e-mail. Try again in a moment.';
  }
  if (hasErrorCode(error, 'forbidden')) {
    return 'This account can’t sign in. Try another e-mail address.';
  }
  return describeError(error);
}
