import type {
  ChangePasswordRequest,
  DeleteAccountRequest,
  ResetCodeRequest,
  ResetPasswordRequest,
} from '@longarc/core/api/account';

import type { Network } from '@/platform/network';

import type { ApiClient } from './apiClient';
import { emptyReplySchema, sendRequest, type ApiRequest } from './sendRequest';

/** Longer than the default, because a request may wait for the mail server or erase an account. */
const TIMEOUT_MS = 40_000;

function buildRequest(
  method: ApiRequest<undefined>['method'],
  path: string,
  body?: unknown,
): ApiRequest<undefined> {
  return { method, path, body, replySchema: emptyReplySchema, timeoutMs: TIMEOUT_MS };
}

export function requestVerificationCode(api: ApiClient) {
  return api.send(buildRequest('POST', '/auth/email-verification'));
}

export function requestEmailConfirmation(api: ApiClient, code: string) {
  return api.send(buildRequest('POST', '/auth/email-verification/confirm', { code }));
}

export function requestResetCode(network: Network, request: ResetCodeRequest) {
  return sendRequest(network, buildRequest('POST', '/auth/password-reset', request));
}

export function requestPasswordReset(network: Network, request: ResetPasswordRequest) {
  return sendRequest(network, buildRequest('POST', '/auth/password-reset/confirm', request));
}

export function requestPasswordChange(api: ApiClient, request: ChangePasswordRequest) {
  return api.send(buildRequest('PUT', '/account/password', request));
}

export function requestAccountDeletion(api: ApiClient, request: DeleteAccountRequest) {
  return api.send(buildRequest('DELETE', '/account', request));
}
