import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetStackContext } from './sheetContexts';

/**
 * Hosts sheet content, which therefore sees only the contexts above this provider. Hides
 * `children` from screen readers while a sheet is visible.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  const registerSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  const stack = useMemo(
    () => ({ topSheetId: sheetIds.at(-1), registerSheet }),
    [sheetIds, registerSheet],
  );

  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={sheetIds.length > 0} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
