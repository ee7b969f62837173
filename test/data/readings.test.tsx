import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { useReading } from '@/data/readings';
import { SyncReactContext } from '@/data/runtime';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { HOUR_MS } from '@/time/durations';

import { app, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

function Providers({ children }: { children: ReactNode }) {
  return (
    <QueryClientProvider client={app.runtime.queryClient}>
      <SyncReactContext value={app.context}>{children}</SyncReactContext>
    </QueryClientProvider>
  );
}

/** Renders the value of a metric whose push is off, and waits for its first result. */
async function renderValue(metricKey: MetricKey) {
  const hook = renderHook(() => useReading(getMetric(metricKey)).data?.value, {
    wrapper: Providers,
  });
  await waitFor(() => expect(hook.result.current).toBeDefined());
  return hook;
}

beforeEach(async () => {
  app.addSample('steps', 2000);
  await app.connectHub([]);
});

describe('the reading of a metric whose push is off', () => {
  it('follows a new sample', async () => {
    const { result } = await renderValue('steps');

    act(() => void app.addSample('steps', 500));

    await waitFor(() => expect(result.current).toBe(2500));
  });

  it('includes a sample that was added while no screen showed the metric', async () => {
    const { unmount } = await renderValue('steps');
    unmount();
    app.addSample('steps', 500);

    const { result } = await renderValue('steps');

    await waitFor(() => expect(result.current).toBe(2500));
  });

  it('returns to zero at midnight', async () => {
    const { result } = await renderValue('steps');

    await act(() => app.advanceTime(12 * HOUR_MS));

    await waitFor(() => expect(result.current).toBe(0));
  });

  it('excludes an implausible sample', async () => {
    app.addSample('steps', 1_000_000);

    const { result } = await renderValue('steps');

    expect(result.current).toBe(2000);
  });
});
