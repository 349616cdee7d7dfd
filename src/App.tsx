import '@/i18n';

import { View } from 'react-native';

import { colors } from '@/theme';

export function App() {
  return <View style={{ flex: 1, backgroundColor: colors.background }} />;
}
