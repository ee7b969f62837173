import type { Locator, Page } from '@playwright/test';

import { createTranslate, type Translate } from '@/i18n/translation';
import type { SeriesRange } from '@/metrics/Series';

/** The controls of the Metric detail screen. */
export class MetricDetailPage {
  readonly chart: Locator;
  readonly sheet: Locator;
  private readonly page: Page;
  private readonly translate: Translate;

  constructor(page: Page, translate = createTranslate('en', String)) {
    this.page = page;
    this.translate = translate;
    this.chart = page.getByRole('img').filter({ has: page.getByTestId('value-axis') });
    this.sheet = page.getByRole('dialog');
  }

  async selectRange(range: SeriesRange) {
    await this.page
      .getByRole('radio', { name: this.translate(`metricDetail.ranges.${range}`) })
      .click();
  }

  /** Drags from the chart's left edge to `widthFraction` of its width. */
  async scrubChart(widthFraction: number) {
    await this.chart.locator('canvas').waitFor();
    const { x, y, width, height } = await this.chart.evaluate((chart) =>
      chart.getBoundingClientRect(),
    );
    await this.page.mouse.move(x + 1, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * widthFraction, y + height / 2, { steps: 4 });
    await this.page.mouse.up();
  }

  async openEntitySheet() {
    await this.page.getByText(this.translate('metricDetail.entity.title')).click();
    await this.sheet.waitFor();
  }

  async submitEntityId(text: string) {
    await this.sheet.getByRole('textbox').fill(text);
    await this.sheet.getByRole('button', { name: this.translate('common.save') }).click();
  }
}
