import type { IconName } from '@/components/ui/glyphs';
import { Icon } from '@/components/ui/Icon';

/** Returns a `tabBarIcon` screen option. */
export function createTabIcon(icon: IconName, focusedIcon: IconName) {
  return function renderTabIcon({ focused }: { focused: boolean }) {
    return <Icon name={focused ? focusedIcon : icon} color={focused ? 'primary' : 'muted'} />;
  };
}
