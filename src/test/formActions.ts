import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './createTestApp';

/** Replaces the text of the fields that `textsByLabel` names. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime();
}

/** Presses a control, and lets its requests and renders finish. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
