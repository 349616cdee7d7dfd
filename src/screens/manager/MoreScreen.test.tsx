import { screen } from '@testing-library/react-native';

import { buildAdmin, buildManager } from '@/test';
import { pressControl } from '@/test/formActions';
import { renderApp } from '@/test/renderApp';

async function openMore(user) {
  await renderApp({ user });
  await pressControl(/More/, 'tab');
}

it('offers a manager everything but Admin', async () => {
  await openMore(buildManager());

  for (const name of [/^Visitors/, /^Service requests/, /^Reports/, /^Settings/]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.queryByRole('button', { name: /^Admin/ })).not.toBeOnTheScreen();
});

it('opens Admin for an admin', async () => {
  await openMore(buildAdmin());

  await pressControl(/^Admin/);

  expect(screen.getByRole('radio', { name: 'People' })).toBeChecked();
});
