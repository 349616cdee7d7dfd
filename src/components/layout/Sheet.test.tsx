import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { Text } from '@/components/ui/Text';
import { renderComponent } from '@/test/renderComponent';

import { Sheet } from './Sheet';

function ScreenWithSheet({ isDirty }) {
  const [visible, setVisible] = useState(true);
  return (
    <>
      <Text>Screen content</Text>
      <Sheet visible={visible} isDirty={isDirty} onClose={() => setVisible(false)}>
        <Text>Sheet content</Text>
      </Sheet>
    </>
  );
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

it('hides the screen from screen readers until the sheet closes', () => {
  renderComponent(<ScreenWithSheet />);
  expect(screen.queryByText('Screen content')).toBeNull();

  pressButton('Close');

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

it('moves the screen reader to the title of a sheet that opens', () => {
  renderComponent(<ScreenWithSheet isDirty />);

  pressButton('Close');

  const [focusedText, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect(eventType).toBe('focus');
  expect(screen.getByRole('heading')).toHaveTextContent(focusedText.props.children);
});

it('closes on Android back', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderComponent(<ScreenWithSheet />);
  const [, handleBack] = addEventListener.mock.lastCall;

  act(() => void handleBack());

  expect(screen.queryByText('Sheet content')).toBeNull();
});

it('stays open when the discard question is declined', () => {
  renderComponent(<ScreenWithSheet isDirty />);

  pressButton('Close');
  pressButton('Keep editing');

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
});

it('closes when the discard question is confirmed', () => {
  renderComponent(<ScreenWithSheet isDirty />);

  pressButton('Close');
  pressButton('Discard');

  expect(screen.queryByText('Sheet content')).toBeNull();
});
