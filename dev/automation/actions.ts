import type { Locator, Page } from '@playwright/test';

import { DEMO_PASSWORD } from '../demo/logins';

type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

/** Finds a control on the top screen: covered screens stay in the DOM, before it. */
export function getControl(
  page: Page,
  name: string | RegExp,
  role: ControlRole = 'button'
): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export function tapControl(page: Page, name: string | RegExp, role?: ControlRole): Promise<void> {
  return getControl(page, name, role).click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).last().fill(text);
}

export function openTab(page: Page, label: string): Promise<void> {
  return tapControl(page, new RegExp(`^${label}`), 'tab');
}

/** `schoolName` answers the school picker, for a user who belongs to several. */
export async function signIn(page: Page, username: string, schoolName?: string): Promise<void> {
  await fillField(page, 'Användarnamn', username);
  await fillField(page, 'Lösenord', DEMO_PASSWORD);
  await tapControl(page, 'Logga in');
  if (schoolName) await tapControl(page, new RegExp(schoolName), 'radio');
  await page.getByRole('tablist').waitFor();
}

export async function takePhotos(page: Page, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) await tapControl(page, 'Fotografera');
}

export async function switchUser(page: Page, username: string, schoolName?: string): Promise<void> {
  await page.reload();
  await signIn(page, username, schoolName);
}
