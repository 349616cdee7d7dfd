import type { Tone } from '@/theme';

import type { IconName } from './glyphs';

/** In display order. */
export const areas = ['washrooms', 'pantry', 'common_areas', 'soft_services'] as const;

export type Area = (typeof areas)[number];

export const areaAppearances: Record<Area, { icon: IconName; tone: Tone }> = {
  washrooms: { icon: 'drop-line', tone: 'info' },
  pantry: { icon: 'cup-line', tone: 'orange' },
  common_areas: { icon: 'sofa-line', tone: 'violet' },
  soft_services: { icon: 'sparkling-2-line', tone: 'success' },
};
