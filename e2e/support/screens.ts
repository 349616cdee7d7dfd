import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import type { Role } from '@/api/generated';

import { findAccessibilityViolations } from './accessibility';
import { apiUrl, repositoryRoot } from './environment';
import type { Phone } from './Phone';
import type { Team } from './Team';
import { expect, test } from './test';

export interface ScreenContext {
  phone: Phone;
  page: Page;
  t: Phone['t'];
  team: Team;
}

interface ScreenDefinition {
  name: string;
  /** Absent for a screen that is shown while signed out. */
  role?: Role;
  /** Creates the records that the screen shows. */
  seed?: (team: Team) => Promise<unknown>;
  /** Navigates from the app's first screen, and brings the screen into the state to capture. */
  open?: (context: ScreenContext) => Promise<unknown>;
}

interface DataScreenDefinition extends ScreenDefinition {
  /** Matches the path and query of the GET request that fills the screen. */
  dataRoute: RegExp;
  /** Whether `open` also works without `seed`, and then shows the empty state. */
  hasEmptyState?: boolean;
}

type State = 'loading' | 'empty' | 'filled' | 'failed' | 'offline';

function failRequest(route: Route): Promise<void> {
  return route.fulfill({
    status: 500,
    headers: {
      'X-Server-Time': String(Date.now()),
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Expose-Headers': 'X-Server-Time',
    },
    json: { code: 'internal_error', message: 'internal error' },
  });
}

/** Waits until the page has not changed for 600 ms, which covers requests and sheet animations. */
async function waitUntilStable(page: Page): Promise<void> {
  let previousHtml = '';
  const hasChanged = async () => {
    const html = await page.locator('#root').innerHTML();
    const isDifferent = html !== previousHtml;
    previousHtml = html;
    return isDifferent;
  };
  await expect.poll(hasChanged, { intervals: [600] }).toBe(false);
}

function defineState(screen: ScreenDefinition, state: State, dataRoute?: RegExp): void {
  const title = dataRoute ? `${screen.name}-${state}` : screen.name;

  test(title, async ({ team, openPhone }, { project }) => {
    if (state !== 'empty') await screen.seed?.(team);
    const phone = await openPhone();
    const { page, t } = phone;

    const isDataRequest = (url: URL) =>
      url.origin === apiUrl && Boolean(dataRoute?.test(url.pathname + url.search));
    if (state === 'loading') await page.route(isDataRequest, () => undefined);
    if (state === 'failed') await page.route(isDataRequest, failRequest);
    if (screen.role) await phone.signIn(team[screen.role].credentials);

    const openScreen = async () => {
      await screen.open?.({ phone, page, t, team });
      const skeleton = page
        .getByLabel(t('loading'), { exact: true })
        .and(page.locator(':visible:not([aria-hidden="true"] *)'));
      if (state === 'loading') await expect(skeleton.first()).toBeVisible();
      else await expect(skeleton).toHaveCount(0);
      await waitUntilStable(page);
    };
    await openScreen();
    if (state === 'offline') {
      // The query cache is written to storage after a delay.
      await page.waitForTimeout(1500);
      phone.goOffline();
      await page.reload();
      await openScreen();
    }

    if (project.name === 'accessibility') {
      expect(await findAccessibilityViolations(page)).toEqual([]);
    } else {
      const variant = project.name.replace('screenshots-', '');
      await page.screenshot({
        path: path.join(repositoryRoot, 'screenshots', variant, `${title}.png`),
      });
    }
  });
}

/** Declares one state of a screen, form or sheet, for screenshots and the accessibility check. */
export function defineScreen(screen: ScreenDefinition): void {
  defineState(screen, 'filled');
}

/** Declares a screen that loads data, in its loading, empty, filled, failed and offline states. */
export function defineDataScreen(screen: DataScreenDefinition): void {
  const states: State[] = ['loading', 'filled', 'failed', 'offline'];
  if (screen.hasEmptyState) states.push('empty');
  for (const state of states) defineState(screen, state, screen.dataRoute);
}
