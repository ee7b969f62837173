import { z } from 'zod';

import { cleanPastedText } from './cleanPastedText';

export type AccessTokenIssueCode = 'tokenEmpty' | 'tokenInvalidCharacters';

const HEADER_PREFIX = /^(authorization:\s*)?bearer(\s+|$)/i;
/** Printable ASCII, which is all that an HTTP header carries unchanged. */
const HEADER_VALUE_PATTERN = /^[!-~]*$/;

/** Outputs the bare token. An issue's message is an `AccessTokenIssueCode`. */
export const accessTokenSchema = z
  .string()
  .overwrite((text) => cleanPastedText(text).replace(HEADER_PREFIX, '').replace(/\s/g, ''))
  .min(1, 'tokenEmpty' satisfies AccessTokenIssueCode)
  .regex(HEADER_VALUE_PATTERN, 'tokenInvalidCharacters' satisfies AccessTokenIssueCode);
