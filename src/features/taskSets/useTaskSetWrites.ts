import {
  getErrorCode,
  type TaskSet,
  useCreateTaskSetMutation,
  useUpdateTaskSetMutation,
} from '@/api';
import { useClientId } from '@/api/useClientId';

import { type Content, getContent, isSameContent } from './content';

interface SaveResult {
  data?: TaskSet;
  error?: unknown;
}

const toInput = ({ name, templates }: Content): Content => ({ name: name.trim(), templates });

/** `newTaskSetId` is the clientId of a create, so that no retry creates a second set. */
export function useTaskSetWrites(newTaskSetId: string) {
  const [sendCreate, createState] = useCreateTaskSetMutation();
  const [sendUpdate, updateState] = useUpdateTaskSetMutation();
  const getClientId = useClientId();

  function updateTaskSet(id: string, version: number, content: Content): Promise<SaveResult> {
    const body = { ...toInput(content), version };
    return sendUpdate({ id, taskSetUpdateInput: { ...body, clientId: getClientId(body) } });
  }

  async function createTaskSet(content: Content): Promise<SaveResult> {
    const input = toInput(content);
    const result = await sendCreate({ taskSetInput: { ...input, clientId: newTaskSetId } });
    const { data, error } = result;
    if (data ? isSameContent(getContent(data), input) : getErrorCode(error) !== 'not_found') {
      return result;
    }
    // After a lost reply, the server answers with the earlier attempt. It takes the edits made
    // since, unless that set has been edited or deleted in the meantime.
    return data?.version === 1
      ? updateTaskSet(data.id, data.version, content)
      : sendCreate({ taskSetInput: { ...input, clientId: getClientId(input) } });
  }

  return { createTaskSet, updateTaskSet, isSaving: createState.isLoading || updateState.isLoading };
}
