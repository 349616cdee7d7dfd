import { getDeviceLanguage, i18n } from '@/i18n';
import { observeStore } from '@/store/observeStore';
import type { StoreContext } from '@/store/types';

import { selectChosenLanguage } from './preferencesSlice';

/** Keeps i18next on the chosen language, or on the device's until one is chosen. */
export function startLanguageSync({ store, services, signal }: StoreContext): void {
  function applyLanguage() {
    const language = selectChosenLanguage(store.getState()) ?? getDeviceLanguage();
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  observeStore({ store, signal }, selectChosenLanguage, applyLanguage);
  // Android keeps the app running while the user changes the device language.
  signal.addEventListener('abort', services.deviceEvents.onForegroundChange(applyLanguage));
}
