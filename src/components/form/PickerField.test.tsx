import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '@/test/renderComponent';

import { PickerField } from './PickerField';

const options = [
  { value: 'washrooms', label: 'Washrooms' },
  { value: 'pantry', label: 'Pantry' },
];

it('reports the value chosen in the platform picker', () => {
  const onChange = jest.fn();
  renderComponent(
    <PickerField label="Area" options={options} value="washrooms" onChange={onChange} />,
  );

  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Area, Washrooms' }));
    fireEvent(screen.getByLabelText('Area'), 'change', {
      nativeEvent: { newValue: 'pantry', newIndex: 1 },
    });
  } else {
    fireEvent(screen.getByLabelText('Area'), 'select', { nativeEvent: { position: 1 } });
  }

  expect(onChange).toHaveBeenCalledWith('pantry');
});
