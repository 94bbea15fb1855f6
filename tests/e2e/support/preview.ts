import { expect, type Page, test as baseTest } from '@playwright/test';

import { DEV_SERVER_URL } from '../../../dev/addresses';
import type { Conditions } from '../../../dev/fakes/conditions';

const BACKEND_STARTUP_TIMEOUT_MS = 100_000;

export type PreviewOptions = Partial<Conditions> & { sampleSize?: number };

/** Drives the browser preview as a reader does, by role and accessible name. */
export class Preview {
  constructor(readonly page: Page) {}

  async open(options: PreviewOptions = {}) {
    const parameters = Object.entries(options).map(([name, value]) => [name, String(value)]);
    await this.page.goto(`/?${new URLSearchParams(parameters)}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  getShelfBooks() {
    return this.getButton(/, finished \d/);
  }

  /** Presses each button in turn. In a sheet, the sheet's button is the last of its name. */
  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getButton(name).last().click();
  }

  async waitForText(text: string | RegExp) {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async setCondition<Name extends keyof Conditions>(name: Name, value: Conditions[Name]) {
    await this.page.locator(`aside select[name=${name}]`).selectOption(value, { force: true });
  }

  async startAddBook(method: 'Photograph last page' | 'Scan barcode' | 'Type title') {
    await this.pressButtons(/^Add (your first )?book$/, new RegExp(`^${method}`));
  }

  async searchTitle(title: string) {
    await this.startAddBook('Type title');
    await this.getField('Title').fill(title);
    await this.pressButtons('Search');
  }

  async pickMatch(title: string) {
    await this.waitForText('Is this the one?');
    await this.getButton(new RegExp(`^${title}, `))
      .first()
      .click();
  }

  async selectFeelings(...labels: string[]) {
    for (const name of labels) await this.page.getByRole('checkbox', { name }).click();
  }

  async writeEnding(closingLine: string, ...feelingLabels: string[]) {
    await this.getField('Closing line').fill(closingLine);
    await this.selectFeelings(...feelingLabels);
  }

  async pickFile(content: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons('Choose a backup file');
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
  }

  async waitForBackend() {
    await expect
      .poll(async () => (await fetch(`${DEV_SERVER_URL}/backend/status`)).status, {
        timeout: BACKEND_STARTUP_TIMEOUT_MS,
      })
      .toBe(200);
  }

  /** Starts on the Sign In screen. */
  async signInWithPassword({ email, password }: { email: string; password: string }) {
    await this.waitForBackend();
    await this.pressButtons('Use a password instead');
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.pressButtons('Sign in');
  }

  /** Starts on the Sign In screen, and returns the code that the SMTP inbox receives. */
  async requestSignInCode(email: string): Promise<string> {
    await this.waitForBackend();
    await this.getField('Email').fill(email);
    await this.pressButtons('Email me a code');
    await this.waitForText('Check your email');
    const inbox: { to: string; subject: string }[] = await (
      await fetch(`${DEV_SERVER_URL}/backend/inbox`)
    ).json();
    const code = inbox.find(({ to }) => to === email)?.subject.match(/\d{6}/)?.[0];
    if (code === undefined) throw new Error(`The inbox has no code for email=${email}`);
    return code;
  }
}

export const test = baseTest.extend<{ preview: Preview }>({
  preview: ({ page }, provide) => provide(new Preview(page)),
});
