import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';

import { AppProviders } from '@/AppProviders';
import { SheetProvider } from '@/components/layout/SheetProvider';

import { advanceTime, createTestApp } from './createTestApp';

const Stack = createNativeStackNavigator();

/** Starts the real store and renders `ui` in the app's providers. `restart` also remounts it. */
export async function renderWithStore(ui, { testLogins, prepare, ...options } = {}) {
  const app = createTestApp(options);
  const { start, stop } = app;
  let view;

  app.start = async () => {
    await start();
    view = render(
      <AppProviders runtime={app.runtime} testLogins={testLogins}>
        {ui}
      </AppProviders>,
    );
    await advanceTime();
    return app;
  };
  app.stop = () => {
    view.unmount();
    stop();
  };

  await prepare?.(app);
  return app.start();
}

/** Renders one screen in a stack. `screens` adds the routes that it navigates to, by name. */
export async function renderScreen(Component, { params, screens = {}, ...options } = {}) {
  const navigation = createNavigationContainerRef();
  const app = await renderWithStore(
    <NavigationContainer ref={navigation}>
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject" component={Component} initialParams={params} />
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>,
    options,
  );
  return Object.assign(app, { navigation });
}
