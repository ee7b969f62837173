import { z } from 'zod';

import {
  commandCatalogSchema,
  commandSchema,
  launcherShortcutSchema,
  parameterOptionSchema,
  replySchema,
} from '@/commands/commandSchema';
import {
  valuePartSchema,
  watchLabelsSchema,
  watchRowSchema,
  watchSnapshotSchema,
} from '@/commands/watchSnapshotSchema';

import { findCaptures, readSources } from './projectFiles';

const SCHEMAS = {
  CommandCatalog: commandCatalogSchema,
  LauncherShortcut: launcherShortcutSchema,
  ParameterOption: parameterOptionSchema,
  Reply: replySchema,
  ValuePart: valuePartSchema,
  WatchLabels: watchLabelsSchema,
  WatchRow: watchRowSchema,
  WatchSnapshot: watchSnapshotSchema,
};

const PRIMITIVE_TYPES: Record<string, string> = {
  string: 'String',
  enum: 'String',
  number: 'Double',
  boolean: 'Bool',
  literal: 'Int',
};

const BRIDGE_SWIFT = 'modules/companion-bridge/*.swift';
const BRIDGE_KOTLIN = 'modules/companion-bridge/*.kt';
const INTENTS_SWIFT = 'native/ios/*.swift';
const WATCH_SWIFT = 'targets/*.swift';
const WATCH_KOTLIN = 'native/wear/*.kt';

function getSwiftType(schema: z.ZodType): string | undefined {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    return `${getSwiftType(schema.unwrap() as z.ZodType)}?`;
  }
  if (schema instanceof z.ZodArray) return `[${getSwiftType(schema.element as z.ZodType)}]`;
  const [typeName] = Object.entries(SCHEMAS).find(([, candidate]) => candidate === schema) ?? [];
  return typeName ?? PRIMITIVE_TYPES[schema.type];
}

function getSchemaFields(typeName: keyof typeof SCHEMAS) {
  const fields = Object.entries(SCHEMAS[typeName].shape);
  return Object.fromEntries(fields.map(([name, schema]) => [name, getSwiftType(schema)]));
}

/** Returns the stored properties of a Swift struct or Kotlin data class, with Swift's type names. */
function getNativeFields(pathspec: string, typeName: string) {
  const declarationPattern = pathspec.endsWith('.swift')
    ? `struct ${typeName}:.*?\\{(.*?)\\n\\}`
    : `data class ${typeName}\\((.*?)\\)`;
  const [body] = findCaptures(readSources(pathspec), new RegExp(declarationPattern, 'gs'));
  if (!body) throw new Error(`${pathspec} does not declare ${typeName}`);

  const swiftBody = body.replace(/List<(\w+)>/g, '[$1]').replaceAll('Boolean', 'Bool');
  const properties = [...swiftBody.matchAll(/(?:let|val|public var) (\w+): ([\w[\]?]+)/g)];
  return Object.fromEntries(properties.map(([, name, type]) => [name, type]));
}

it.each([
  ['ValuePart', WATCH_SWIFT],
  ['ValuePart', WATCH_KOTLIN],
  ['WatchRow', WATCH_SWIFT],
  ['WatchRow', WATCH_KOTLIN],
  ['WatchLabels', WATCH_SWIFT],
  ['WatchLabels', WATCH_KOTLIN],
  ['WatchSnapshot', WATCH_SWIFT],
  ['WatchSnapshot', WATCH_KOTLIN],
  ['ParameterOption', BRIDGE_SWIFT],
  ['LauncherShortcut', BRIDGE_KOTLIN],
] as const)('%s in %s has the fields and types of its schema', (typeName, pathspec) => {
  expect(getNativeFields(pathspec, typeName)).toEqual(getSchemaFields(typeName));
});

it.each([
  ['Reply', INTENTS_SWIFT, ['errorCode', 'watchSnapshot']],
  ['Reply', WATCH_SWIFT, ['errorCode', 'value', 'unit', 'sampleEnd']],
  ['Reply', WATCH_KOTLIN, ['errorCode', 'value', 'unit', 'sampleEnd']],
  ['Reply', BRIDGE_KOTLIN, ['errorCode', 'value', 'unit', 'sampleEnd', 'watchSnapshot']],
  ['CommandCatalog', BRIDGE_SWIFT, ['launcherShortcuts']],
  ['CommandCatalog', BRIDGE_KOTLIN, ['metrics']],
  ['ParameterOption', BRIDGE_KOTLIN, ['title', 'synonyms']],
] as const)(
  '%s in %s matches its schema without the unused %j',
  (typeName, pathspec, unusedNames) => {
    const expectedFields = getSchemaFields(typeName);
    for (const name of unusedNames) delete expectedFields[name];

    expect(getNativeFields(pathspec, typeName)).toEqual(expectedFields);
  },
);

it('Command in Swift has the fields of every command, and the caller', () => {
  const fieldNames = commandSchema.options.flatMap((option) => Object.keys(option.shape));

  expect(Object.keys(getNativeFields(BRIDGE_SWIFT, 'Command'))).toEqual([
    ...new Set(fieldNames),
    'caller',
  ]);
});

it('CommandName in Swift has the name of every command', () => {
  const [cases] = findCaptures(readSources(BRIDGE_SWIFT), /enum CommandName.*\n\s*case (.*)/g);

  expect(cases?.split(', ')).toEqual(commandSchema.options.map(({ shape }) => shape.name.value));
});
