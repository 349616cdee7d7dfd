import type { Locator } from '@playwright/test';

import type { Phone } from './Phone';

export function getTaskCheckbox(phone: Phone, title: string): Locator {
  return phone.page.getByRole('checkbox', { name: title });
}

export function getChecklistRing(phone: Phone): Locator {
  return phone.page.getByRole('progressbar', { name: phone.t('tasks:summary.ringLabel') });
}

export async function openTask(phone: Phone, title: string): Promise<void> {
  await phone.getButton(new RegExp(`^${title}`)).click();
}
