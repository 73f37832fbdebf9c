import type { Page } from '@playwright/test';
import { DEMO_SPECIALIST } from '../constants';

/** Signs in with the account that `createDemoSpecialist` creates. */
export async function signInToBackOffice(page: Page, serverUrl: string): Promise<void> {
  await page.goto(`${serverUrl}/back-office/sign-in`);
  await page.getByLabel('Логин').fill(DEMO_SPECIALIST.login);
  await page.getByLabel('Пароль').fill(DEMO_SPECIALIST.password);
  await submitWithButton(page, 'Войти');
}

/** Presses the first button with `name`, in the open dialog if there is one. */
export async function pressButton(page: Page, name: string): Promise<void> {
  const scope = page.locator('body, dialog[open]').last();
  await scope.getByRole('button', { name, exact: true }).first().click();
}

/** Presses a submit button and waits for the next page. */
export async function submitWithButton(page: Page, name: string): Promise<void> {
  await Promise.all([page.waitForEvent('load'), pressButton(page, name)]);
}

/** Types each value into the field that has its key as the label. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).last().fill(value);
  }
}
