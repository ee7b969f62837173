import type { Page } from '@playwright/test';

import type { Login } from '@/hub/connectionInput';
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

  getFieldError(labelKey: PlainTranslationKey) {
    return this.getField(labelKey).locator('../..').getByRole('alert');
  }

  getHeading(titleKey: PlainTranslationKey) {
    return this.page.getByRole('heading', { name: this.translate(titleKey), exact: true });
  }

  getButton(labelKey: PlainTranslationKey) {
    return this.page.getByRole('button', { name: this.translate(labelKey), exact: true });
  }

  pressButton(labelKey: PlainTranslationKey) {
    return this.getButton(labelKey).click();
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

  async submitLogin(url: string, { username, password }: Login) {
    await this.getField('connect.urlLabel').fill(url);
    await this.pressButton('connect.signIn.select');
    await this.getField('connect.signIn.usernameLabel').fill(username);
    await this.getField('connect.signIn.passwordLabel').fill(password);
    await this.pressButton('connect.signIn.submit');
  }

  async submitCode(code: string) {
    await this.getField('connect.code.label').fill(code);
    await this.pressButton('connect.signIn.submit');
  }

  /** Expands Advanced and enters the first custom header. */
  async enterHeader(name: string, value: string) {
    await this.page
      .getByRole('button', { name: this.translate('connect.headers.advanced') })
      .click();
    await this.pressButton('connect.headers.add');
    await this.page
      .getByLabel(this.translate('connect.headers.nameLabel', { number: 1 }))
      .fill(name);
    await this.page
      .getByLabel(this.translate('connect.headers.valueLabel', { number: 1 }))
      .fill(value);
  }

  async openPermissions(url: string) {
    await this.openConnect();
    await this.submitCredentials(url);
    await this.getHeading('permissions.title.ios').waitFor();
  }

  async allowAccessAndContinue() {
    await this.pressButton('common.continue');
    await this.getButton('common.edit').waitFor();
    await this.pressButton('common.continue');
  }

  async submitName(name: string) {
    await this.getField('household.nameLabel').fill(name);
    await this.pressButton('household.saveName');
  }
}
