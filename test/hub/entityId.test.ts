import fc from 'fast-check';

import {
  entityIdSchema,
  getDefaultEntityId,
  getDeviceName,
  personNameSchema,
} from '@/hub/entityId';
import { METRIC_KEYS } from '@/metrics/catalog';

import { getIssueCodes } from './getIssueCodes';

describe('entityIdSchema', () => {
  it.each([
    [' Sensor.Health_Steps\n', 'sensor.health_steps'],
    ["'sensor.scale_weight'", 'sensor.scale_weight'],
    ['sensor.6_minute_walk', 'sensor.6_minute_walk'],
  ])('reads %j as %s', (input, expectedEntityId) => {
    expect(entityIdSchema.parse(input)).toBe(expectedEntityId);
  });

  it.each([
    [' ', 'entityIdEmpty'],
    ['sensor.health steps', 'entityIdInvalidCharacters'],
    ['sensor.health-steps', 'entityIdInvalidCharacters'],
    ['sensor.größe', 'entityIdInvalidCharacters'],
    ['health_steps', 'entityIdInvalidFormat'],
    ['sensor.', 'entityIdInvalidFormat'],
    ['sensor.health.steps', 'entityIdInvalidFormat'],
    ['sensor2.health', 'entityIdNotSensor'],
    ['input_number.weight', 'entityIdNotSensor'],
    ['sensor.health__steps', 'entityIdMisplacedUnderscore'],
    ['sensor._health', 'entityIdMisplacedUnderscore'],
    ['sensor.health_', 'entityIdMisplacedUnderscore'],
  ])('rejects %j with %s', (input, expectedCode) => {
    expect(getIssueCodes(entityIdSchema, input)).toEqual([expectedCode]);
  });

  it.each([
    [255, []],
    [256, ['entityIdTooLong']],
  ])('gives an ID of %i characters the issues %j', (length, expectedCodes) => {
    expect(getIssueCodes(entityIdSchema, 'sensor.'.padEnd(length, 'a'))).toEqual(expectedCodes);
  });
});

describe('personNameSchema', () => {
  it('trims a name and keeps its spelling', () => {
    expect(personNameSchema.parse('  Zoë \n O’Brien ')).toBe('Zoë O’Brien');
  });

  it('reads blank text as no name', () => {
    expect(personNameSchema.parse('  ')).toBeNull();
  });

  it('accepts 60 characters', () => {
    expect(getIssueCodes(personNameSchema, 'a'.repeat(60))).toEqual([]);
  });

  it.each([
    ['An\u0000na', 'nameHasControlCharacters'],
    ['Anna\u202E', 'nameHasControlCharacters'],
    ['😀', 'nameHasNoLetters'],
    ['_-_', 'nameHasNoLetters'],
    ['a'.repeat(61), 'nameTooLong'],
    [`a${'😀'.repeat(60)}`, 'nameTooLong'],
    ['双'.repeat(60), 'nameTooLong'],
  ])('rejects %j with %s', (input, expectedCode) => {
    expect(getIssueCodes(personNameSchema, input)).toEqual([expectedCode]);
  });
});

describe('getDefaultEntityId', () => {
  it.each([
    [null, 'sensor.health_steps'],
    ['Zoë', 'sensor.health_zoe_steps'],
    ['Jose\u0301', 'sensor.health_jose_steps'],
    ['Anne-Marie 2', 'sensor.health_anne_marie_2_steps'],
    ['Ольга', 'sensor.health_olga_steps'],
    ['李雷', 'sensor.health_li_lei_steps'],
    ['さくら', 'sensor.health_sakura_steps'],
    ['민준', 'sensor.health_minjun_steps'],
    ['_Ada_ 🎉', 'sensor.health_ada_steps'],
  ])('gives the name %j the ID %s', (personName, expectedEntityId) => {
    expect(getDefaultEntityId('steps', personName)).toBe(expectedEntityId);
  });

  it('gives a valid ID for every accepted name and every metric', () => {
    const acceptedNames = fc
      .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
      .filter((name) => personNameSchema.safeParse(name).success)
      .map((name) => personNameSchema.parse(name));

    fc.assert(
      fc.property(fc.constantFrom(...METRIC_KEYS), acceptedNames, (metricKey, name) => {
        expect(getIssueCodes(entityIdSchema, getDefaultEntityId(metricKey, name))).toEqual([]);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('getDeviceName', () => {
  it.each([
    [null, 'Health'],
    ['Zoë', 'Health Zoë'],
    ['Anne-Marie', 'Health Anne-Marie'],
    ['Юлия', 'Health Yuliya'],
    ['李雷', 'Health Li Lei'],
    ['Ada 🎉', 'Health Ada'],
  ])('names the device of %j "%s"', (personName, expectedName) => {
    expect(getDeviceName(personName)).toBe(expectedName);
  });
});
