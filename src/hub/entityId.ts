import { slugify } from 'transliteration';
import { z } from 'zod';

import type { SensorKey } from '@/metrics/sensors';

import { cleanPastedText } from './cleanPastedText';

export type EntityIdIssueCode =
  | 'entityIdEmpty'
  | 'entityIdInvalidCharacters'
  /** Not two parts joined by one dot. */
  | 'entityIdInvalidFormat'
  | 'entityIdDigitInDomain'
  /** A doubled underscore, or one at the start or end of either part. */
  | 'entityIdMisplacedUnderscore'
  | 'entityIdTooLong';

export type PersonNameIssueCode = 'nameEmpty' | 'nameHasNoLetters' | 'nameTooLong';

/** The size of the recorder's `entity_id` column. */
const MAX_ENTITY_ID_LENGTH = 255;
/** Keeps every default entity ID well below `MAX_ENTITY_ID_LENGTH`. */
const MAX_NAME_SLUG_LENGTH = 64;

/** Outputs the ID in lower case. It reports one issue, whose message is an `EntityIdIssueCode`. */
export const entityIdSchema = z
  .string()
  .overwrite(cleanPastedText)
  .toLowerCase()
  .min(1, abortWithCode('entityIdEmpty'))
  .max(MAX_ENTITY_ID_LENGTH, abortWithCode('entityIdTooLong'))
  .regex(/^[a-z0-9_.]+$/, abortWithCode('entityIdInvalidCharacters'))
  .regex(/^\w+\.\w+$/, abortWithCode('entityIdInvalidFormat'))
  .regex(/^[a-z_]+\./, abortWithCode('entityIdDigitInDomain'))
  .refine(
    (entityId) => !entityId.split(/[._]/).includes(''),
    abortWithCode('entityIdMisplacedUnderscore'),
  );

/** Outputs the trimmed name. It reports one issue, whose message is a `PersonNameIssueCode`. */
export const personNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .min(1, abortWithCode('nameEmpty'))
  .refine((name) => getNameSlug(name) !== '', abortWithCode('nameHasNoLetters'))
  .refine((name) => getNameSlug(name).length <= MAX_NAME_SLUG_LENGTH, abortWithCode('nameTooLong'));

/** `personName` is an output of `personNameSchema`, or null when one person pushes to the hub. */
export function getDefaultEntityId(sensorKey: SensorKey, personName: string | null): string {
  if (personName === null) return `sensor.health_${sensorKey}`;
  return `sensor.health_${getNameSlug(personName)}_${sensorKey}`;
}

export function getNameSlug(name: string): string {
  return slugify(name.normalize('NFKC'), { separator: '_', allowedChars: 'a-zA-Z0-9' });
}

function abortWithCode(code: EntityIdIssueCode | PersonNameIssueCode): {
  error: string;
  abort: true;
} {
  return { error: code, abort: true };
}
