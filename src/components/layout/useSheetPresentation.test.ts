import { renderHook } from '@testing-library/react-native';

import { useSheetPresentation } from './useSheetPresentation';

function renderPresentation() {
  const modal = { present: jest.fn(), dismiss: jest.fn() };
  const onUserDismiss = jest.fn();
  const { result, rerender } = renderHook(
    (visible) => useSheetPresentation(visible, onUserDismiss),
    { initialProps: false },
  );
  result.current.ref.current = modal;
  return {
    modal,
    onUserDismiss,
    setVisible: rerender,
    endOpening: () => result.current.onChange(0),
    endClosing: () => result.current.onDismiss(),
  };
}

it('does not dismiss a modal that was never presented', () => {
  const { modal, setVisible } = renderPresentation();

  setVisible(false);

  expect(modal.dismiss).not.toHaveBeenCalled();
});

it('defers a dismissal until the modal has opened', () => {
  const { modal, setVisible, endOpening } = renderPresentation();
  setVisible(true);

  setVisible(false);
  expect(modal.dismiss).not.toHaveBeenCalled();

  endOpening();
  expect(modal.dismiss).toHaveBeenCalledTimes(1);
});

it('defers a presentation until the modal has closed', () => {
  const { modal, setVisible, endOpening, endClosing } = renderPresentation();
  setVisible(true);
  endOpening();
  setVisible(false);

  setVisible(true);
  expect(modal.present).toHaveBeenCalledTimes(1);

  endClosing();
  expect(modal.present).toHaveBeenCalledTimes(2);
});

it('reports a swipe down without dismissing the modal again', () => {
  const { modal, onUserDismiss, setVisible, endOpening, endClosing } = renderPresentation();
  setVisible(true);
  endOpening();

  endClosing();
  setVisible(false);

  expect(onUserDismiss).toHaveBeenCalledTimes(1);
  expect(modal.dismiss).not.toHaveBeenCalled();
});
