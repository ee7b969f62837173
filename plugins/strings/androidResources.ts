import { AndroidConfig } from 'expo/config-plugins';

import { FALLBACK_LANGUAGE } from '../../src/i18n/languages';
import type { Translation } from './translations';

type ResourceXml = AndroidConfig.Resources.ResourceXML;

const ANDROID_KEY_PATTERN = /^(command\.|watch\.|runSync\.title$)/;

/** Converts "runSync.title" to "run_sync_title". */
function getResourceName(key: string): string {
  return key.replaceAll('.', '_').replace(/[A-Z]/g, '_$&').toLowerCase();
}

export function getValuesDirectoryName(language: string): string {
  return language === FALLBACK_LANGUAGE ? 'values' : `values-${language}`;
}

/** The text is unescaped: Expo's XML writer escapes it for both XML and Android. */
export function buildStringResources({ messages }: Translation): ResourceXml {
  const items = Object.entries(messages)
    .filter(([key]) => ANDROID_KEY_PATTERN.test(key))
    .map(([key, text]) => ({ $: { name: getResourceName(key), formatted: 'false' }, _: text }));
  return { resources: { string: items } };
}

export function buildColorResources(colors: Record<string, string>): ResourceXml {
  const items = Object.entries(colors).map(([key, value]) =>
    AndroidConfig.Resources.buildResourceItem({ name: getResourceName(key), value }),
  );
  return { resources: { color: items } };
}
