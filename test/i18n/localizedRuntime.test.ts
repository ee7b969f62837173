import { type Language, LANGUAGE_CODES } from '@/i18n/languages';
import { MINUTE_MS } from '@/time/durations';

import { connectWithPro, runCommand } from '../commands/commandFixture';
import { METRIC_LOCALE } from '../support/TestApp';
import { app, hub, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

async function setSystemLanguage(language: Language) {
  app.locales = [
    { ...METRIC_LOCALE, languageTag: language, languageCode: language, regionCode: null },
  ];
  await app.relaunchApp();
}

describe('a spoken reply in Polish', () => {
  beforeEach(async () => {
    await setSystemLanguage('pl');
    await connectWithPro();
  });

  it.each([
    ['steps', 1, 'Twój dzisiejszy wynik to 1 krok.'],
    ['steps', 8432, 'Twój dzisiejszy wynik to 8432 kroki.'],
    ['steps', 8412, 'Twój dzisiejszy wynik to 8412 kroków.'],
    ['weight', 71.4, 'Ostatni odczyt, 2 minuty temu: masa ciała, 71,4 kilograma.'],
  ] as const)('inflects the unit of %s for %d', async (metricKey, value, expectedMessage) => {
    app.addSample(metricKey, value);
    await app.advanceTime(2 * MINUTE_MS);

    const { message } = await runCommand({ name: 'getLatestReading', metricKey });

    expect(message).toBe(expectedMessage);
  });
});

it.each(LANGUAGE_CODES)('sends the hub unlocalized states and units in %s', async (language) => {
  await setSystemLanguage(language);
  app.addSample('steps', 12345);
  app.addSample('weight', 71.4);
  app.addSample('exercise_time', 75);
  const metricKeys = ['steps', 'weight', 'exercise_time'] as const;

  await connectWithPro([...metricKeys]);

  expect(metricKeys.map((key) => hub.getEntity(`sensor.health_${key}`))).toMatchObject([
    { state: '12345', attributes: { unit_of_measurement: 'steps' } },
    { state: '71.4', attributes: { unit_of_measurement: 'kg' } },
    { state: '75', attributes: { unit_of_measurement: 'min' } },
  ]);
});

it("sends the entity's name in the app language", async () => {
  await setSystemLanguage('zh');
  app.addSample('weight', 71.4);

  await app.connectHub(['weight']);

  expect(hub.getEntity('sensor.health_weight')?.attributes.friendly_name).toBe('体重');
});
