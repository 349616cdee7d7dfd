import type { Issue } from '@/api';
import { formatPhotoCaption, PhotoLink } from '@/features/photos';

interface IssuePhotoProps {
  /** An issue or one of its events. */
  record: Pick<Issue, 'photoKey' | 'photoSource' | 'photoRemoved'>;
  title: string;
  authorName: string;
  addedAt: string;
}

export function IssuePhoto({ record, title, authorName, addedAt }: IssuePhotoProps) {
  if (!record.photoKey) return null;
  return (
    <PhotoLink
      photoKey={record.photoKey}
      isRemoved={record.photoRemoved}
      title={title}
      caption={formatPhotoCaption(authorName, addedAt, record.photoSource)}
      aspectRatio={2}
    />
  );
}
