import { type Area, createClientId } from '@/api';
import type { IconName } from '@/components/ui/glyphs';
import { i18n } from '@/i18n';
import type { en } from '@/i18n/locales/en';

import type { Content } from './content';

type ExampleText = typeof en.taskSets.examples;

interface Example {
  key: keyof ExampleText['names'];
  icon: IconName;
  templates: { key: keyof ExampleText['tasks']; area: Area; photoRequired?: true }[];
}

export const examples: Example[] = [
  {
    key: 'morning',
    icon: 'brush-3-line',
    templates: [
      { key: 'basins', area: 'washrooms', photoRequired: true },
      { key: 'toilets', area: 'washrooms' },
      { key: 'soap', area: 'washrooms' },
      { key: 'washroomFloors', area: 'washrooms', photoRequired: true },
      { key: 'coffeeMachine', area: 'pantry' },
      { key: 'restockPantry', area: 'pantry' },
      { key: 'vacuum', area: 'common_areas' },
      { key: 'desks', area: 'common_areas' },
      { key: 'meetingRooms', area: 'common_areas', photoRequired: true },
      { key: 'plants', area: 'soft_services' },
    ],
  },
  {
    key: 'pantry',
    icon: 'cup-line',
    templates: [
      { key: 'coffeeMachine', area: 'pantry', photoRequired: true },
      { key: 'restockPantry', area: 'pantry' },
      { key: 'waterDispenser', area: 'pantry' },
      { key: 'dishes', area: 'pantry' },
      { key: 'counters', area: 'pantry' },
      { key: 'bins', area: 'soft_services' },
    ],
  },
  {
    key: 'closing',
    icon: 'door-open-line',
    templates: [
      { key: 'taps', area: 'washrooms' },
      { key: 'soap', area: 'washrooms' },
      { key: 'dishes', area: 'pantry' },
      { key: 'meetingRooms', area: 'common_areas' },
      { key: 'lights', area: 'common_areas' },
      { key: 'bins', area: 'soft_services' },
      { key: 'doors', area: 'soft_services', photoRequired: true },
    ],
  },
  {
    key: 'deepClean',
    icon: 'sparkling-2-line',
    templates: [
      { key: 'tiles', area: 'washrooms', photoRequired: true },
      { key: 'drains', area: 'washrooms' },
      { key: 'fridge', area: 'pantry', photoRequired: true },
      { key: 'microwave', area: 'pantry' },
      { key: 'glass', area: 'common_areas' },
      { key: 'vents', area: 'common_areas' },
      { key: 'supplies', area: 'soft_services' },
    ],
  },
];

/** Returns an example's content in the current language. */
export function buildExampleContent(example: Example): Content {
  return {
    name: i18n.t(`taskSets:examples.names.${example.key}`),
    templates: example.templates.map(({ key, area, photoRequired = false }) => ({
      id: createClientId(),
      area,
      title: i18n.t(`taskSets:examples.tasks.${key}.title`),
      instructions: i18n.t(`taskSets:examples.tasks.${key}.instructions`),
      photoRequired,
    })),
  };
}
