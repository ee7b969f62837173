import type { FieldErrors } from 'react-hook-form';

import type { Message } from '@/components/core/InlineMessage';
import type { AccessTokenIssueCode } from '@/hub/accessToken';
import type { HubUrlIssueCode } from '@/hub/hubAddress';
import { HubError, type HubErrorCode } from '@/hub/HubError';
import type { Translate } from '@/i18n/translation';
import type { HubCredentials } from '@/runtime/connectionActions';

import { describeHubError } from '../shared/describeHubError';

const TEXT_FIELD_NAMES = ['baseUrl', 'token'] as const;
const TOKEN_ERROR_CODES: HubErrorCode[] = ['unauthorized', 'notAdministrator'];

type FieldMessages = Partial<Record<(typeof TEXT_FIELD_NAMES)[number], Message>>;

/** Assigns each validation issue, and the error of a failed test, to the field that caused it. */
export function describeFieldErrors(
  issues: FieldErrors<HubCredentials>,
  testError: Error | null,
  translate: Translate,
): FieldMessages {
  const messages: FieldMessages = {};
  if (testError) {
    const isTokenError =
      testError instanceof HubError && TOKEN_ERROR_CODES.includes(testError.code);
    messages[isTokenError ? 'token' : 'baseUrl'] = describeHubError(testError, translate);
  }
  for (const name of TEXT_FIELD_NAMES) {
    const code = issues[name]?.message as HubUrlIssueCode | AccessTokenIssueCode | undefined;
    if (!code) continue;
    messages[name] = {
      title: translate(`connect.errors.${code}.title`),
      hint: translate(`connect.errors.${code}.hint`),
    };
  }
  return messages;
}
