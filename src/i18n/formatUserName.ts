import { i18n } from '.';

/** The name that the server stores for an erased account. */
const deletedUserName = 'Deleted user';

/** Returns `name`, translated if it stands for an erased account. */
export function formatUserName(name: string): string {
  return name === deletedUserName ? i18n.t('account:deletedUser') : name;
}
