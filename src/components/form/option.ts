import type { IconName } from '@/components/ui/glyphs';
import type { Tone } from '@/theme';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  subtitle?: string;
  /** Further text that a search matches. It is not shown. */
  keywords?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shows the initials of `label` in an OptionSheet. */
  avatar?: boolean;
}
