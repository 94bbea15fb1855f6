import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes } from 'firebase/auth';

import { toAuthenticationError, toBillingError } from '@/api/firebase/errors';

it.each([
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS, 'invalid-credentials'],
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER, 'rate-limited'],
  [AuthErrorCodes.CREDENTIAL_TOO_OLD_LOGIN_AGAIN, 'sign-in-required'],
  [AuthErrorCodes.USER_DISABLED, 'refused'],
  [AuthErrorCodes.OPERATION_NOT_ALLOWED, 'refused'],
])('maps %s to the authentication error %s', (firebaseCode, expectedCode) => {
  expect(toAuthenticationError(new FirebaseError(firebaseCode, '')).code).toBe(expectedCode);
});

it.each([
  [AuthErrorCodes.TOKEN_EXPIRED, 'sign-in-required'],
  [AuthErrorCodes.USER_DISABLED, 'sign-in-required'],
  [AuthErrorCodes.QUOTA_EXCEEDED, 'unreachable'],
])('maps %s to the billing error %s', (firebaseCode, expectedCode) => {
  expect(toBillingError(new FirebaseError(firebaseCode, '')).code).toBe(expectedCode);
});

it('keeps the original error as the cause', () => {
  const error = new TypeError('Unexpected response');

  expect(toAuthenticationError(error).cause).toBe(error);
});
