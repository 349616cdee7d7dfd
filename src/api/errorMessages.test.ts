import { applyFormError, getErrorMessage } from './errorMessages';

const createForm = (values) => ({ getValues: () => values, setError: jest.fn() });

it.each([[{ code: 'code_from_a_newer_server' }], [new Error('Unexpected')], [undefined]])(
  'gives the general message for %p',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
  },
);

it('sets a rejected nested field on the form, with no form message', () => {
  const form = createForm({ templates: [{ title: '' }] });

  const message = applyFormError(form, {
    code: 'invalid_input',
    fields: { 'templates.0.title': 'required' },
  });

  expect(message).toBeNull();
  expect(form.setError).toHaveBeenCalledWith(
    'templates.0.title',
    { type: 'required', message: 'Fill this in.' },
    { shouldFocus: true },
  );
});

it('gives a form message when a rejected field is not on the form', () => {
  const error = { code: 'invalid_input', fields: { clientId: 'invalid' } };

  expect(applyFormError(createForm({ title: '' }), error)).toBe(
    "Some details aren't valid. Check them and try again.",
  );
});

it('says that a write needs a connection after a network error', () => {
  expect(applyFormError(createForm({}), { code: 'network_error' })).toBe(
    'This needs a connection. Reconnect and try again.',
  );
});
