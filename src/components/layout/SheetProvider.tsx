import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RegisterSheetContext } from './sheetContexts';

/**
 * Hosts sheet content, which therefore sees only the contexts above this provider. Hides
 * `children` from screen readers while a sheet is visible.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const [visibleSheetCount, setVisibleSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setVisibleSheetCount((count) => count + 1);
    return () => setVisibleSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={visibleSheetCount > 0} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
