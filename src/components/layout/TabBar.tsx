import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors, fontFamilies, radii, spacing, tones } from '@/theme';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

/** Reads the screen options `title`, `tabBarIcon` (see createTabIcon) and `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const isWindowNarrow = useIsWindowNarrow();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options ?? {};
        const title = options.title ?? route.name;
        const focused = index === state.index;

        function selectTab() {
          void selectionAsync();
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            label={options.tabBarAccessibilityLabel ?? title}
            aria-selected={focused}
            onPress={selectTab}
            style={[styles.tab, isWindowNarrow && styles.narrowTab]}
          >
            <View collapsable={false} style={[styles.pill, focused && styles.focusedPill]}>
              {options.tabBarIcon?.({
                focused,
                size: 24,
                color: focused ? tones.primary.foreground : colors.mutedText,
              })}
              <Badge count={Number(options.tabBarBadge ?? 0)} />
            </View>
            <Text
              variant="tab"
              color={focused ? 'primary' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={focused && styles.focusedLabel}
            >
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  // Equal widths would truncate the longest label.
  narrowTab: { flexBasis: 'auto' },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  focusedPill: { backgroundColor: tones.primary.background },
  focusedLabel: { fontFamily: fontFamilies.semibold },
});
