import type { DeletionRequest, DeletionRequestList } from '@/api';

export function findOpenRequest(
  list: DeletionRequestList | undefined,
): DeletionRequest | undefined {
  return list?.items.find(({ status }) => status === 'open');
}
