import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { renderComponent } from '@/test/renderComponent';

import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function HomeScreen() {
  return <Screen title="Home" />;
}

function FormScreen({ navigation, route }) {
  const { discardSheet, allowLeave } = useDiscardGuard(route.params.isDirty);

  function saveForm() {
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen title="Form" leading="close" footer={<Button label="Save" onPress={saveForm} />}>
      {discardSheet}
    </Screen>
  );
}

function renderForm(params) {
  renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form', params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

it('leaves an unchanged form without a question', async () => {
  renderForm({ isDirty: false });

  await pressButton('Close');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

it('stays on a changed form when the question is declined', async () => {
  renderForm({ isDirty: true });

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

it('leaves a changed form when the question is confirmed', async () => {
  renderForm({ isDirty: true });

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

it('leaves a changed form without a question after allowLeave', async () => {
  renderForm({ isDirty: true });

  await pressButton('Save');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
