import { useTranslation } from 'react-i18next';

import { type Area, areaAppearances } from './areas';
import { Pill } from './Pill';

interface AreaPillProps {
  area: Area;
  /** Shown in place of the area's name. */
  count?: number;
}

export function AreaPill({ area, count }: AreaPillProps) {
  const { t } = useTranslation();
  const name = t(`areas.${area}`);
  if (count === undefined) return <Pill {...areaAppearances[area]} label={name} />;
  return (
    <Pill
      {...areaAppearances[area]}
      label={String(count)}
      accessibilityLabel={`${name} ${count}`}
    />
  );
}
