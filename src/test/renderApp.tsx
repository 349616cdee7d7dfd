import { RootNavigator } from '@/navigation/RootNavigator';

import { renderWithStore } from './renderScreen';

/** Renders the whole app, with the real store and navigation. */
export const renderApp = (options) => renderWithStore(<RootNavigator />, options);
