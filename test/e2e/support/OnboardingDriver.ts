import type { Page } from '@playwright/test';

import { createTranslate, type PlainTranslationKey, type Translate } from '@/i18n/translation';

import { ADMIN_TOKEN } from '../../../dev/hub/tokens';

/** Operates the Welcome, Connect and Health permissions screens. */
export class OnboardingDriver {
  private readonly page: Page;
  private readonly translate: Translate;

  constructor(page: Page, translate = createTranslate('en', String)) {
    this.page = page;
    this.translate = translate;
  }

  getField(labelKey: PlainTranslationKey) {
    return this.page.getByLabel(this.translate(labelKey), { exact: true });
  }

  getHeading(titleKey: PlainTranslationKey) {
    return this.page.getByRole('heading', { name: this.translate(titleKey), exact: true });
  }

  pressButton(labelKey: PlainTranslationKey) {
    return this.page.getByRole('button', { name: this.translate(labelKey), exact: true }).click();
  }

  acceptDisclaimer() {
    return this.page.getByRole('checkbox').click();
  }

  async openConnect() {
    await this.acceptDisclaimer();
    await this.pressButton('common.connectHub');
  }

  async submitCredentials(url: string, token = ADMIN_TOKEN) {
    await this.getField('connect.urlLabel').fill(url);
    await this.getField('connect.tokenLabel').fill(token);
    await this.pressButton('connect.test');
  }

  async openPermissions(url: string) {
    await this.openConnect();
    await this.submitCredentials(url);
    await this.getHeading('permissions.title').waitFor();
  }

  async allowAccessAndContinue() {
    await this.pressButton('permissions.allowAccess');
    await this.pressButton('common.continue');
  }

  async submitName(name: string) {
    await this.getField('household.nameLabel').fill(name);
    await this.pressButton('household.saveName');
  }
}
