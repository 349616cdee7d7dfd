import { userInfo } from 'node:os';

import { test as base, expect } from '@playwright/test';
import { defaults, Pool } from 'pg';

import type { Account } from './Account';
import { databaseUrl } from './environment';
import { Phone } from './Phone';
import { Team } from './Team';

// libpq and the Go driver default to the operating system's user. pg reads only $USER.
defaults.user = userInfo().username;

interface Fixtures {
  hasLongNames: boolean;
  team: Team;
  /** Opens the app on a new phone, signed in as `account` if one is given. */
  openPhone: (account?: Account) => Promise<Phone>;
  /** Runs a statement on the server's database and returns its rows. */
  queryDatabase: (statement: string, values?: unknown[]) => Promise<Record<string, unknown>[]>;
}

export const test = base.extend<Fixtures>({
  hasLongNames: [false, { option: true }],

  team: async ({ hasLongNames }, provide) => provide(await Team.create(hasLongNames)),

  openPhone: async ({ browser, locale }, provide) => {
    const phones: Phone[] = [];
    await provide(async (account) => {
      const phone = await Phone.open(await browser.newPage(), locale ?? 'en');
      phones.push(phone);
      if (account) await phone.signIn(account.credentials);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.close()));
    expect(phones.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
  queryDatabase: async ({}, provide) => {
    const pool = new Pool({ connectionString: databaseUrl, max: 1 });
    await provide(async (statement, values) => (await pool.query(statement, values)).rows);
    await pool.end();
  },
});

export { expect };
