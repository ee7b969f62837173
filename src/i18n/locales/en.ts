import { common } from './en/common';
import { format } from './en/format';
import { logMessage } from './en/logMessage';
import { metric } from './en/metric';
import { native } from './en/native';

/** The source text. Its keys and placeholders are the types that `translate` checks. */
export const en = {
  common,
  format,
  logMessage,
  metric,
  native,
} as const;
