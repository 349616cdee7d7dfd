import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';

import { IsSheetActiveContext } from './sheetContexts';

/** Takes the screen reader's focus, which moves by itself only to a native modal. */
export function SheetTitle(props: TextProps) {
  const isSheetActive = use(IsSheetActiveContext);
  const ref = useRef<NativeText>(null);

  useEffect(() => {
    if (isSheetActive && ref.current)
      AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }, [isSheetActive]);

  return <Text ref={ref} role="heading" variant="title" {...props} />;
}
