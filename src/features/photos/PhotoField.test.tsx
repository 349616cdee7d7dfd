import { fireEvent, screen } from '@testing-library/react-native';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/form/FormTextField';
import { useDraftForm } from '@/features/drafts';
import { pressControl } from '@/test/formActions';
import { renderScreen } from '@/test/renderScreen';

import { PhotoField } from './PhotoField';
import { useCaptureRecovery } from './useCaptureRecovery';

function HomeScreen() {
  useCaptureRecovery();
  return null;
}

function FormScreen() {
  const { form } = useDraftForm('note', { title: '', photo: null });
  const photo = useWatch({ control: form.control, name: 'photo' });
  return (
    <>
      <FormTextField control={form.control} name="title" label="Title" />
      <PhotoField
        draftKey="note"
        value={photo}
        onChange={(value) => form.setValue('photo', value)}
      />
    </>
  );
}

async function openForm() {
  const app = await renderScreen(HomeScreen, { screens: { Form: FormScreen } });
  await app.dispatch(() => app.navigation.navigate('Form'));
  return app;
}

it('shows the photo that was taken, and removes it', async () => {
  await openForm();

  await pressControl('Take photo');
  expect(screen.getByLabelText('Attached photo')).toBeOnTheScreen();

  await pressControl('Remove photo');
  expect(screen.queryByLabelText('Attached photo')).not.toBeOnTheScreen();
});

it('opens the library without asking for the camera', async () => {
  const { photoPicker } = (await openForm()).services;

  await pressControl('Choose from library');

  expect(photoPicker.pick).toHaveBeenCalledWith('library');
  expect(photoPicker.requestCameraPermission).not.toHaveBeenCalled();
});

it.each([
  ['with its photo', 'file:///cache/recovered.jpg', 'Remove photo'],
  ['when the photo is lost', null, 'Take photo'],
])(
  'reopens the draft after Android ends the process, %s',
  async (_, pendingUri, expectedButton) => {
    const app = await openForm();
    app.services.photoPicker.pick.mockImplementation(() => {
      setTimeout(app.stop);
      return new Promise(() => undefined);
    });
    app.services.photoPicker.getPendingUri.mockResolvedValue(pendingUri);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Leak');
    await pressControl('Take photo');

    await app.start();

    expect(await screen.findByDisplayValue('Leak')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedButton })).toBeEnabled();
  },
);
