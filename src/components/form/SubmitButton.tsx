import { Button } from '@/components/ui/Button';

import { FormError } from './FormError';
import type { useFormSubmit } from './useFormSubmit';

interface SubmitButtonProps {
  label: string;
  submission: ReturnType<typeof useFormSubmit>;
}

/** The button of useFormSubmit, under the error of the whole form. */
export function SubmitButton({ label, submission }: SubmitButtonProps) {
  return (
    <>
      <FormError message={submission.errorMessage} />
      <Button label={label} loading={submission.isSubmitting} onPress={submission.submit} />
    </>
  );
}
