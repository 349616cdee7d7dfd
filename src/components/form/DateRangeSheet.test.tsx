import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { DateRangeSheet } from './DateRangeSheet';

function renderRange(props) {
  const onChange = jest.fn();
  renderComponent(
    <DateRangeSheet
      visible
      title="Period"
      today="2027-01-11"
      value={null}
      onChange={onChange}
      onClose={jest.fn()}
      {...props}
    />,
  );
  return onChange;
}

const getDay = (day) => screen.getByLabelText(new RegExp(` ${day} January 2027`));

it('reports the range between two pressed days', () => {
  const onChange = renderRange();

  fireEvent.press(getDay(4));
  fireEvent.press(getDay(8));
  fireEvent.press(screen.getByLabelText('Done'));

  expect(onChange).toHaveBeenCalledWith({ startDate: '2027-01-04', endDate: '2027-01-08' });
});

it('disables the days beyond maxDayCount', () => {
  renderRange({ maxDayCount: 3 });

  fireEvent.press(getDay(4));

  expect(getDay(6)).toBeEnabled();
  expect(getDay(7)).toBeDisabled();
});
