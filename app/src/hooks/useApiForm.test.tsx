import { updateProfileSchema } from '@dinbahi/domain/auth';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FormikProvider } from 'formik';

import { FormError, TextField } from '../components';
import { renderWithProviders } from '../components/test/renderWithProviders';
import { useApiForm } from './useApiForm';

function NameForm({ onSubmit }) {
  const form = useApiForm({
    schema: updateProfileSchema,
    initialValues: { name: ' Ravi ' },
    onSubmit,
  });

  return (
    <FormikProvider value={form}>
      <TextField name="name" label="Name" onSubmitEditing={form.submitForm} />
      <FormError message={form.status} />
    </FormikProvider>
  );
}

function submitForm() {
  return act(async () => void fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
}

it("submits the schema's output", async () => {
  const onSubmit = jest.fn();
  renderWithProviders(<NameForm onSubmit={onSubmit} />);

  await submitForm();

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Ravi' }, expect.anything());
});

it('ignores a second submit while the first runs', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  renderWithProviders(<NameForm onSubmit={onSubmit} />);

  await submitForm();
  await submitForm();

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it("shows the server's field error beside its field", async () => {
  const error = { kind: 'api', code: 'invalid_input', fieldErrors: { name: 'already_used' } };
  renderWithProviders(<NameForm onSubmit={() => Promise.reject(error)} />);

  await submitForm();

  expect(screen.getByText('This is already in use. Enter another')).toBeOnTheScreen();
});

it('removes the failure message at the next edit', async () => {
  renderWithProviders(<NameForm onSubmit={() => Promise.reject({ kind: 'timeout' })} />);
  await submitForm();
  await screen.findByText(/The internet is too slow/);

  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Ravi Kumar'));

  expect(screen.queryByText(/The internet is too slow/)).not.toBeOnTheScreen();
});
