import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { renderComponent } from '@/test/renderComponent';

import { List } from './List';
import { Screen } from './Screen';

function renderList(data) {
  renderComponent(
    <Screen title="Team" ring={{ percent: 40 }}>
      <List
        data={data}
        keyExtractor={String}
        renderItem={({ item }) => <Text>{item}</Text>}
        empty={<Text>Nobody</Text>}
      />
    </Screen>,
  );
}

it('renders the items', async () => {
  renderList(['Asha']);

  expect(await screen.findByText('Asha')).toBeOnTheScreen();
});

it('renders the empty state without items', async () => {
  renderList([]);

  expect(await screen.findByText('Nobody')).toBeOnTheScreen();
});
