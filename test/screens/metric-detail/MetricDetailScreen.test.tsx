import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MINUTE_MS } from '@/time/durations';

import { renderApp } from '../../support/renderApp';
import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

beforeEach(() => app.startDemoMode());

it('explains an unknown metric key', async () => {
  renderApp('/metric/steps');
  await screen.findByText('Push to hub');

  act(() => router.navigate('/metric/cholesterol'));

  expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
});

it('keeps the selected range when the Paywall closes over a deep link', async () => {
  renderApp('/metric/blood_oxygen');
  fireEvent.press(await screen.findByRole('radio', { name: '30 d' }));

  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(await screen.findByLabelText('Close'));

  expect(await screen.findByRole('radio', { name: '30 d' })).toBeChecked();
});

it.each([
  ['sleep_duration', 'Sleep start'],
  ['sleep_duration', 'Sleep end'],
  ['exercise_time', 'Last workout'],
])('lists with %s the further sensor "%s"', async (metricKey, sensorName) => {
  renderApp(`/metric/${metricKey}`);

  expect(await screen.findByLabelText(`Copy the ID of ${sensorName}`)).toBeOnTheScreen();
});

describe('with Pro and a hub', () => {
  beforeEach(async () => {
    await app.buyPro();
    await app.connectHub(['blood_pressure_systolic', 'blood_pressure_diastolic', 'exercise_time']);
  });

  it.each(['systolic', 'diastolic'])(
    'displays both halves of a blood pressure on the %s page',
    async (half) => {
      app.addSample('blood_pressure_systolic', 121);
      app.addSample('blood_pressure_diastolic', 79);

      renderApp(`/metric/blood_pressure_${half}`);

      expect(await screen.findByText('121/79 mmHg')).toBeOnTheScreen();
    },
  );

  it('lists a workout with its duration, distance and energy', async () => {
    const endTime = app.clock.getTime();
    app.healthStore.addWorkout({
      type: 'running',
      startTime: endTime - 28 * MINUTE_MS,
      endTime,
      durationMinutes: 28,
      distanceKm: 5.2,
      energyKcal: 384,
      sourceName: null,
    });

    renderApp('/metric/exercise_time');

    expect(await screen.findByText('28 min · 5.2 km · 384 kcal')).toBeOnTheScreen();
  });
});
