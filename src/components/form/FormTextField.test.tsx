import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { renderComponent } from '@/test/renderComponent';

import { FormTextField } from './FormTextField';

function Form({ onSubmit, ...fieldProps }) {
  const { control, handleSubmit } = useForm({ defaultValues: { title: '' } });
  return (
    <>
      <FormTextField control={control} name="title" label="Title" {...fieldProps} />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

async function submitText(text, fieldProps) {
  const onSubmit = jest.fn();
  renderComponent(<Form onSubmit={onSubmit} {...fieldProps} />);
  await userEvent.paste(screen.getByLabelText('Title'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onSubmit;
}

it('rejects whitespace in a required field', async () => {
  const onSubmit = await submitText('   ', { required: 'Add a title.' });

  expect(screen.getByRole('alert')).toHaveTextContent('Add a title.');
  expect(onSubmit).not.toHaveBeenCalled();
});

it('counts an emoji as one character', async () => {
  const onSubmit = await submitText('🧹🧹🧹', { maxLength: 3 });

  expect(screen.getByText('3/3')).toBeOnTheScreen();
  expect(onSubmit).toHaveBeenCalledWith({ title: '🧹🧹🧹' });
});

it('keeps and rejects text over the limit', async () => {
  await submitText('Leak', { maxLength: 3 });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leak');
  expect(screen.getByRole('alert')).toHaveTextContent('Use 3 characters or fewer.');
});

it('rejects an email address without a domain', async () => {
  await submitText('asha@', { email: true });

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
});
