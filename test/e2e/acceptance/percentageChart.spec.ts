import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { MetricDetailPage } from '../support/MetricDetailPage';

test('the 30-day blood oxygen chart has no point or axis above 100 %', async ({ page, app }) => {
  const detail = new MetricDetailPage(page);
  await app.launchConnected({ isPro: true, metricKeys: ['blood_oxygen'] });
  await app.addSample('blood_oxygen', 100);
  await app.addSample('blood_oxygen', 127);

  await page.getByRole('button', { name: /^Blood oxygen/ }).click();
  await detail.selectRange('30d');

  await expect(detail.chart).toHaveAccessibleName(/maximum 100 %/);
  await expect(detail.chart).not.toContainText('Mon');
  const axisLabels = await page.getByTestId('value-axis').getByText(/\d/).allTextContents();
  expect(Math.max(...axisLabels.map(Number))).toBe(100);
  await detail.scrubChart(1);
  await expect(page.getByRole('tooltip')).toHaveText(/^(9\d|100)\s%/);
});
