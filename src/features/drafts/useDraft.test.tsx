import { screen, userEvent } from '@testing-library/react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { CentreField } from '@/features/centres';
import { advanceTime, buildManager, buildUser, renderScreen } from '@/test';

import { selectDraft, useDraftForm } from '.';

async function renderForm(options) {
  const onSubmit = jest.fn();

  function DraftForm() {
    const { form, clientId, clearDraft } = useDraftForm('note', { title: '', centreId: '' });
    const submitForm = form.handleSubmit((values) => {
      onSubmit({ clientId, ...values });
      clearDraft();
    });
    return (
      <>
        <FormTextField control={form.control} name="title" label="Title" />
        <CentreField control={form.control} name="centreId" />
        <Button label="Submit" onPress={submitForm} />
      </>
    );
  }

  return { app: await renderScreen(DraftForm, options), onSubmit };
}

const typeTitle = () => userEvent.type(screen.getByLabelText('Title'), 'Broken tap');

async function pressSubmit() {
  await userEvent.press(screen.getByRole('button', { name: 'Submit' }));
  await advanceTime();
}

it('restores the typed text and the clientId after a restart', async () => {
  const { app, onSubmit } = await renderForm();
  await typeTitle();
  const { clientId } = app.select(selectDraft, 'note');

  await app.restart();
  await pressSubmit();

  expect(onSubmit).toHaveBeenCalledWith({ clientId, title: 'Broken tap', centreId: 'centre-1' });
});

it('keeps no draft for a form that was only opened', async () => {
  const { app } = await renderForm();

  expect(app.select(selectDraft, 'note')).toBeUndefined();
});

it('removes the draft on submit, and gives a repeated tap the same clientId', async () => {
  const { app, onSubmit } = await renderForm();
  await typeTitle();

  await pressSubmit();
  await pressSubmit();

  expect(app.select(selectDraft, 'note')).toBeUndefined();
  expect(onSubmit.mock.calls[1]).toEqual(onSubmit.mock.calls[0]);
});

it("hides one user's draft from the next", async () => {
  const { app } = await renderForm();
  await typeTitle();

  await app.signOut();
  await app.signIn(buildUser({ id: 'user-2', email: 'ravi@northwind.example' }));

  expect(app.select(selectDraft, 'note')).toBeUndefined();
});

it('requires a centre from a user who has several', async () => {
  const { onSubmit } = await renderForm({ user: buildManager() });

  await pressSubmit();

  expect(onSubmit).not.toHaveBeenCalled();
});
