import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { mailDirectory } from './environment';
import type { Phone } from './Phone';

/** Presses the first row of the top screen whose name starts with `title`. */
export async function pressRow(phone: Phone, title: string): Promise<void> {
  const escapedTitle = title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  await phone
    .getButton(new RegExp(`^${escapedTitle}`))
    .first()
    .click();
}

export async function openAdmin(
  phone: Phone,
  section: 'people' | 'centres' | 'deletionRequests' = 'people',
): Promise<void> {
  await phone.openTab('more');
  await pressRow(phone, phone.t('settings:more.admin.title'));
  await phone.page.getByRole('radio', { name: phone.t(`admin:sections.${section}`) }).click();
}

export async function fillNewPassword(phone: Phone, password: string): Promise<void> {
  await phone.getField(phone.t('auth:password.new')).fill(password);
  await phone.getField(phone.t('auth:password.repeat')).fill(password);
}

/** Completes the Set password screen. */
export async function setPassword(phone: Phone, password: string): Promise<void> {
  await fillNewPassword(phone, password);
  await phone.getButton(phone.t('auth:setPassword.submit')).click();
}

/** Returns the reset code that the dev server mailed to `email`, if it has arrived. */
export function findResetCode(email: string): string | undefined {
  return readdirSync(mailDirectory)
    .map((fileName) => readFileSync(path.join(mailDirectory, fileName), 'utf8'))
    .filter((message) => message.startsWith(`To: ${email}\n`))
    .flatMap((message) => /^Code: (\d+)$/m.exec(message)?.[1] ?? [])
    .at(-1);
}
