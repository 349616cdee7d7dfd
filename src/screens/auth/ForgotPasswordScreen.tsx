import { useState } from 'react';

import type { Login } from '@/features/auth/loginFieldProps';
import { ConfirmResetForm } from '@/features/auth/ConfirmResetForm';
import { RequestResetForm } from '@/features/auth/RequestResetForm';
import type { RootScreenProps } from '@/navigation/routes';

export function ForgotPasswordScreen({ route }: RootScreenProps<'ForgotPassword'>) {
  const [login, setLogin] = useState<Login>(route.params);
  const [hasCode, setHasCode] = useState(false);

  function showCodeForm(requestedLogin: Login) {
    setLogin(requestedLogin);
    setHasCode(true);
  }

  return hasCode ? (
    <ConfirmResetForm login={login} onChangeLogin={() => setHasCode(false)} />
  ) : (
    <RequestResetForm login={login} onRequested={showCodeForm} />
  );
}
