import type { ServiceCategory } from '@/api';
import type { IconName } from '@/components/ui/glyphs';
import type { Tone } from '@/theme';

export const categoryAppearances: Record<ServiceCategory, { icon: IconName; tone: Tone }> = {
  catering: { icon: 'restaurant-line', tone: 'orange' },
  cleaning: { icon: 'brush-3-line', tone: 'info' },
  setup: { icon: 'sofa-line', tone: 'violet' },
  other: { icon: 'service-line', tone: 'primary' },
};

export const categories = Object.keys(categoryAppearances) as ServiceCategory[];
