import { screen, userEvent } from '@testing-library/react-native';
import { Formik } from 'formik';

import { FormSheet, TextField } from '..';
import { pressButton } from '../test/pressButton';
import { renderWithProviders } from '../test/renderWithProviders';

async function renderEditedFormSheet() {
  const onClose = jest.fn();
  renderWithProviders(
    <Formik initialValues={{ note: '' }} onSubmit={jest.fn()}>
      {(form) => (
        <FormSheet isOpen form={form} title="Reject leave" submitLabel="Reject" onClose={onClose}>
          <TextField name="note" label="Note" />
        </FormSheet>
      )}
    </Formik>,
  );
  await userEvent.type(screen.getByLabelText('Note'), 'Busy');

  return { onClose };
}

describe('FormSheet', () => {
  it('stays open when discarding is cancelled', async () => {
    const { onClose } = await renderEditedFormSheet();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes when discarding is confirmed', async () => {
    const { onClose } = await renderEditedFormSheet();

    await pressButton('Close');
    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
