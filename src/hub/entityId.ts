import { z } from 'zod';

import type { SensorKey } from '@/metrics/sensors';

import { cleanPastedText } from './cleanPastedText';

export type EntityIdIssueCode =
  | 'entityIdEmpty'
  | 'entityIdInvalidCharacters'
  /** Not two parts joined by one dot. */
  | 'entityIdInvalidFormat'
  | 'entityIdNotSensor'
  /** A doubled underscore, or one at the start or end of the object ID. */
  | 'entityIdMisplacedUnderscore'
  | 'entityIdTooLong';

export type PersonNameIssueCode = 'nameHasControlCharacters' | 'nameHasNoLetters' | 'nameTooLong';

/** The size of the recorder's `entity_id` column. */
const MAX_ENTITY_ID_LENGTH = 255;
export const MAX_NAME_LENGTH = 60;
/** One character can become several letters. This keeps every default entity ID valid. */
const MAX_NAME_SLUG_LENGTH = 200;

/** Includes the bidirectional overrides, which would reorder the text around a name. */
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/u;

/** Outputs the ID in lower case. It reports one issue, whose message is an `EntityIdIssueCode`. */
export const entityIdSchema = z
  .string()
  .overwrite(cleanPastedText)
  .toLowerCase()
  .min(1, abortWithCode('entityIdEmpty'))
  .max(MAX_ENTITY_ID_LENGTH, abortWithCode('entityIdTooLong'))
  .regex(/^[a-z0-9_.]+$/, abortWithCode('entityIdInvalidCharacters'))
  .regex(/^\w+\.\w+$/, abortWithCode('entityIdInvalidFormat'))
  .startsWith('sensor.', abortWithCode('entityIdNotSensor'))
  .refine(
    (entityId) => !entityId.split(/[._]/).includes(''),
    abortWithCode('entityIdMisplacedUnderscore'),
  );

/**
 * Outputs the trimmed name, or null for none. It reports one issue, whose message is a
 * `PersonNameIssueCode`.
 */
export const personNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, abortWithCode('nameTooLong'))
  .refine(
    (name) => !CONTROL_CHARACTER_PATTERN.test(name),
    abortWithCode('nameHasControlCharacters'),
  )
  .transform((name) => name || null)
  .refine((name) => !name || getNameSlug(name) !== '', abortWithCode('nameHasNoLetters'))
  .refine(
    (name) => !name || getNameSlug(name).length <= MAX_NAME_SLUG_LENGTH,
    abortWithCode('nameTooLong'),
  );

/** `personName` is an output of `personNameSchema`. */
export function getDefaultEntityId(sensorKey: SensorKey, personName: string | null): string {
  if (personName === null) return `sensor.health_${sensorKey}`;
  return `sensor.health_${getNameSlug(personName)}_${sensorKey}`;
}

export function getNameSlug(name: string): string {
  // Evaluating the library's tables takes half of the app's module load time on Hermes.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { slugify } = require('transliteration') as typeof import('transliteration');
  return slugify(name.normalize('NFKC'), { separator: '_', allowedChars: 'a-zA-Z0-9' });
}

/** Returns the hub's slug of a text that has only Latin letters with or without diacritics. */
function getLatinSlug(text: string): string {
  const words = text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return words?.join('_') ?? '';
}

/**
 * Returns "Health" or "Health Zoë". The hub derives entity IDs from it, and transliterates
 * differently from this app, so a name in another script is spelled as its slug: "Health Ivan".
 */
export function getDeviceName(personName: string | null): string {
  if (personName === null) return 'Health';
  const slug = getNameSlug(personName);
  const isLatin = /^[a-z0-9\p{M} -]+$/iu.test(personName.normalize('NFD'));
  if (isLatin && getLatinSlug(personName) === slug) return `Health ${personName.normalize('NFC')}`;
  return ['Health', ...slug.split('_').map(capitalizeText)].join(' ');
}

/** Returns the untranslated name from which the hub derives the end of the sensor's entity ID. */
export function getSensorName(sensorKey: SensorKey): string {
  return capitalizeText(sensorKey.replaceAll('_', ' '));
}

/** Returns the default entity ID of a sensor on a device that `getDeviceName` named. */
export function getDeviceEntityId(deviceName: string, sensorKey: SensorKey): string {
  return `sensor.${getLatinSlug(deviceName)}_${sensorKey}`;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function abortWithCode(code: EntityIdIssueCode | PersonNameIssueCode): {
  error: string;
  abort: true;
} {
  return { error: code, abort: true };
}
