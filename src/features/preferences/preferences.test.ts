import { i18n } from '@/i18n';
import { buildUser, startApp } from '@/test';

import { languageChosen, recentEmailRemoved, selectRecentEmails } from '.';

it('applies the chosen language after a restart', async () => {
  const app = await startApp();
  await app.dispatch(languageChosen('hi'));
  await i18n.changeLanguage('en');

  await app.restart();

  expect(i18n.language).toBe('hi');
});

it('returns to the device language when the choice is cleared', async () => {
  const app = await startApp();
  await app.dispatch(languageChosen('hi'));

  await app.dispatch(languageChosen(null));

  expect(i18n.language).toBe('en');
});

it('lists recent emails once each, newest first, without a removed one', async () => {
  const app = await startApp({ user: null });
  for (const name of ['asha', 'ravi', 'meera', 'asha']) {
    await app.signIn(buildUser({ id: name, email: `${name}@northwind.example` }));
    await app.signOut();
  }

  await app.dispatch(recentEmailRemoved('ravi@northwind.example'));

  expect(app.select(selectRecentEmails)).toEqual([
    'asha@northwind.example',
    'meera@northwind.example',
  ]);
});
