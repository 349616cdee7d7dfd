import '@/i18n';

import { render } from '@testing-library/react-native';

import { SheetProvider } from '@/components/layout/SheetProvider';
import { UiProvider } from '@/components/layout/UiProvider';

function Providers({ children }) {
  return (
    <UiProvider>
      <SheetProvider>{children}</SheetProvider>
    </UiProvider>
  );
}

/** Renders a component that needs neither the store nor a navigator. */
export function renderComponent(element) {
  return render(element, { wrapper: Providers });
}
