import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { en } from '@/i18n/locales/en';
import { hi } from '@/i18n/locales/hi';

import type { Credentials } from './Account';
import { apiUrl } from './environment';

/** The app in one browser context, with its own storage and its own connection to the API. */
export class Phone {
  /** Translates a key such as `tasks:title` into the phone's language. */
  readonly t: TFunction;
  readonly pageErrors: Error[] = [];
  private isOffline = false;

  private constructor(
    readonly page: Page,
    language: string,
  ) {
    const i18n = createInstance({
      resources: { en, hi },
      lng: language,
      defaultNS: 'common',
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    void i18n.init();
    this.t = i18n.t;
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  static async open(page: Page, language: string): Promise<Phone> {
    const phone = new Phone(page, language);
    await page.addInitScript((url) => Object.assign(window, { WALKROUND_API_URL: url }), apiUrl);
    await page.route(`${apiUrl}/**`, (route) =>
      phone.isOffline ? route.abort('internetdisconnected') : route.fallback(),
    );
    await page.goto('/');
    await expect(phone.getButton(phone.t('auth:signIn.submit'))).toBeVisible();
    return phone;
  }

  async submitSignIn({ organisationCode, email, password }: Credentials): Promise<void> {
    await this.getField(this.t('auth:signIn.organisationCode')).fill(organisationCode);
    await this.getField(this.t('auth:signIn.email')).fill(email);
    await this.getField(this.t('auth:signIn.password')).fill(password);
    await this.getButton(this.t('auth:signIn.submit')).click();
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.submitSignIn(credentials);
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Finds text on the top screen. Screens below it stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** Opens the tab with a key of the `navigation` namespace, such as `taskSets`. */
  async openTab(key: keyof typeof en.navigation): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`navigation:${key}`) }).click();
  }

  /** Answers the camera or library picker that `openPicker` opens. A null `filePath` cancels it. */
  async choosePhoto(openPicker: () => Promise<void>, filePath: string | null): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(filePath ?? []);
  }

  /** Fails every new API request. The app's own files still load, so the page can be reloaded. */
  goOffline(): void {
    this.isOffline = true;
  }

  /** Restores the API, and signals the reconnection as the operating system would. */
  async goOnline(): Promise<void> {
    this.isOffline = false;
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** Waits until some stored value contains `text`, so that a reload does not race the write. */
  async waitUntilStored(text: string): Promise<void> {
    await this.page.waitForFunction(
      (expectedText) => Object.values(localStorage).some((value) => value.includes(expectedText)),
      text,
    );
  }
}
