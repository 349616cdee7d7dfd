import { AccessibilityInfo, BackHandler, Platform, TextInput } from 'react-native';

/** Fills the gaps in react-native-web that the app's libraries reach in the browser preview. */
function applyBrowserPatches(): void {
  // BottomSheetTextInput calls currentlyFocusedInput on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  Object.assign(AccessibilityInfo, {
    announceForAccessibilityWithOptions: AccessibilityInfo.announceForAccessibility,
    sendAccessibilityEvent: () => undefined,
  });

  // react-native-web logs an error for each BackHandler subscription.
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });

  // Fields draw their own focus border, and phones have no permanent scroll bars.
  const style = document.createElement('style');
  style.textContent =
    'input, textarea { outline: none; } * { scrollbar-width: none; } :root { color-scheme: dark; }';
  document.head.append(style);
}

if (Platform.OS === 'web') applyBrowserPatches();
