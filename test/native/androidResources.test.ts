import { XML } from 'expo/config-plugins';

import {
  buildStringResources,
  getValuesDirectoryName,
} from '../../plugins/strings/androidResources';

it.each([
  ["Ouvrez l'app", "Ouvrez l\\'app"],
  ['Say "sync"', 'Say \\"sync\\"'],
  ['Push & pull <now>', 'Push &amp; pull &lt;now&gt;'],
  ['@home', '\\@home'],
  ['100% 同步', '100% 同步'],
])('writes %s as %s', (text, expectedText) => {
  const resources = buildStringResources({ language: 'fr', messages: { 'command.noReply': text } });

  expect(XML.format(resources)).toContain(
    `<string name="command_no_reply" formatted="false">${expectedText}</string>`,
  );
});

it('omits text that only iOS shows', () => {
  const messages = { healthReadUsage: 'Reads data.', 'runSync.phrases.first': 'Sync {{appName}}' };

  expect(buildStringResources({ language: 'en', messages }).resources.string).toEqual([]);
});

it.each([
  ['en', 'values'],
  ['de', 'values-de'],
  ['zh', 'values-zh'],
])('puts language %s in %s', (language, expectedDirectoryName) => {
  expect(getValuesDirectoryName(language)).toBe(expectedDirectoryName);
});
