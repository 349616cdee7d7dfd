import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { OptionSheet } from './OptionSheet';

function renderOptions(optionCount, props) {
  const options = Array.from({ length: optionCount }, (_, index) => ({
    value: `id-${index}`,
    label: `Centre ${index}`,
  }));
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  renderComponent(
    <OptionSheet visible title="Centre" options={options} {...handlers} {...props} />,
  );
  return handlers;
}

it('finds an option of a long list by search', () => {
  const { onChange } = renderOptions(200, { value: null });

  fireEvent.changeText(screen.getByLabelText('Search'), 'centre 199');
  fireEvent.press(screen.getByRole('radio', { name: 'Centre 199' }));

  expect(onChange).toHaveBeenCalledWith('id-199');
});

it('stays open when one of multiple options is deselected', () => {
  const { onChange, onClose } = renderOptions(3, { multiple: true, value: ['id-0', 'id-2'] });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Centre 0', checked: true }));

  expect(onChange).toHaveBeenCalledWith(['id-2']);
  expect(onClose).not.toHaveBeenCalled();
});
