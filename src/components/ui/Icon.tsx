import { type ForegroundColor, getForegroundColor } from '@/theme';
import { RemixIcon } from '@/theme/iconSet';

import type { IconName } from './glyphs';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: screen readers skip it, so the enclosing control supplies the label. */
export function Icon({ name, size = 24, color = 'default' }: IconProps) {
  return <RemixIcon aria-hidden name={name} size={size} color={getForegroundColor(color)} />;
}
