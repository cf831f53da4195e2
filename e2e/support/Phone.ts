import { TEST_PASSWORD } from '@gable/dev/testing/TestUser';
import { expect, type Page } from '@playwright/test';

/** Drives the preview as a user would, by role and label. */
export class Phone {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).and(this.getActiveElements());
  }

  /** Matches only the current screen; inactive tabs stay in the page. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).and(this.getActiveElements());
  }

  async launchApp() {
    await this.page.goto(process.env.E2E_PREVIEW_URL);
  }

  /** Launches the app, signs in and, if `homeName` is given, opens that home. */
  async signIn(user, homeName?: string) {
    await this.launchApp();
    await this.fillField('Email', user.profile.email);
    await this.fillField('Password', TEST_PASSWORD);
    await this.pressButton('Sign in');
    if (homeName) await this.openHome(homeName);
  }

  async openHome(homeName: string) {
    await this.pressRow(homeName);
    await expect(this.page.getByLabel('Dashboard tab')).toBeVisible();
    await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async pressDialogButton(name: string) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** Presses the first list row that has the text `title`. */
  async pressRow(title: string) {
    await this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) })
      .first()
      .click();
  }

  async pressRadio(name: string | RegExp) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async pressSegment(name: string | RegExp) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async openTab(title: string) {
    await this.page.getByLabel(`${title} tab`).click();
  }

  async fillField(label: string, text: string) {
    await this.getField(label).fill(text);
  }

  async selectOption(label: string, optionLabel: string) {
    await this.getField(label).selectOption({ label: optionLabel });
  }

  async openPicker(label: string) {
    await this.pressButton(new RegExp(`^${label}, `));
  }

  async pickDate(label: string, date: string) {
    await this.openPicker(label);
    await this.fillField('Selected date', date);
    await this.pressDialogButton('Done');
  }

  async setOnline(isOnline: boolean) {
    await this.page.context().setOffline(!isOnline);
    // Chromium fires no event on a machine that has no network interface.
    await this.page.evaluate(
      (type) => window.dispatchEvent(new Event(type)),
      isOnline ? 'online' : 'offline',
    );
  }

  private getActiveElements() {
    return this.page.locator(':visible:not([aria-hidden="true"] *)');
  }
}
