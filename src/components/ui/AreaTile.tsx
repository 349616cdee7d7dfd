import { type Area, areaAppearances } from './areas';
import { IconTile } from './IconTile';

export function AreaTile({ area, size }: { area: Area; size?: number }) {
  return <IconTile {...areaAppearances[area]} size={size} />;
}
