import type { IconName } from '@/components/ui/glyphs';
import { IconTile } from '@/components/ui/IconTile';
import { PhotoThumbnail } from '@/features/photos';
import { sizes, type Tone } from '@/theme';

import type { OutboxItem, OutboxKind } from './outboxItem';

const appearancesByKind: Record<OutboxKind, { icon: IconName; tone: Tone }> = {
  task_completion: { icon: 'checkbox-circle-line', tone: 'primary' },
  task_undo: { icon: 'arrow-go-back-line', tone: 'primary' },
  task_photo: { icon: 'camera-line', tone: 'primary' },
  issue_create: { icon: 'flag-line', tone: 'orange' },
  issue_update: { icon: 'chat-3-line', tone: 'orange' },
  visitor_create: { icon: 'id-card-line', tone: 'info' },
  visitor_check_out: { icon: 'logout-box-r-line', tone: 'info' },
  service_request_create: { icon: 'service-line', tone: 'violet' },
  service_request_status: { icon: 'service-line', tone: 'violet' },
};

export function OutboxItemTile({ item }: { item: OutboxItem }) {
  if (item.photo) return <PhotoThumbnail photoKey={item.photo.photoKey} size={sizes.iconTile} />;
  return <IconTile {...appearancesByKind[item.kind]} />;
}
