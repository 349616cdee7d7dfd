import { createContext, use } from 'react';

import type { LoginInput } from '@/api';

export interface TestLogin extends LoginInput {
  role: string;
}

/** Empty unless the entry point hands logins to createApp. */
export const TestLoginsContext = createContext<readonly TestLogin[]>([]);

export function useTestLogins(): readonly TestLogin[] {
  return use(TestLoginsContext);
}
