import { validateInput } from '@dinbahi/domain/api';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Formik } from 'formik';
import { z } from 'zod';

import { Button, DateField, IntegerField, MoneyField, SelectField, WeekdaysField } from '..';
import { pressButton } from '../test/pressButton';
import { renderWithProviders } from '../test/renderWithProviders';

function renderField(field, { initialValue, schema = z.any(), language } = {}) {
  const onSubmit = jest.fn();
  const { device } = renderWithProviders(
    <Formik
      initialValues={{ value: initialValue }}
      validate={(values) => validateInput(z.object({ value: schema }), values).fieldErrors}
      onSubmit={async ({ value }) => onSubmit(value)}
    >
      {(form) => (
        <>
          {field}
          <Button label="Save" onPress={form.submitForm} />
        </>
      )}
    </Formik>,
    { language },
  );

  return { device, onSubmit };
}

async function submitText(text) {
  await userEvent.type(screen.getByLabelText('Field'), text);
  await pressButton('Save');
}

describe('MoneyField', () => {
  const field = <MoneyField name="value" label="Field" />;

  it('submits typed rupees as paise', async () => {
    const { onSubmit } = renderField(field);

    await submitText('12,500.50');

    expect(onSubmit).toHaveBeenCalledWith(1250050);
  });

  it('shows an initial value in rupees', () => {
    renderField(field, { initialValue: 12345600 });

    expect(screen.getByLabelText('Field')).toHaveDisplayValue('1,23,456');
  });

  it('keeps text that is not an amount and shows an error, also in an optional field', async () => {
    renderField(field, { schema: z.number().optional() });

    await submitText('12,50');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount like 12,500');
    expect(screen.getByLabelText('Field')).toHaveDisplayValue('12,50');
  });

  it('shows the error of an empty required field in the active language', async () => {
    renderField(field, { schema: z.number(), language: 'hi' });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('इसे भरें');
  });
});

describe('IntegerField', () => {
  it('parses Devanagari digits', async () => {
    const { onSubmit } = renderField(<IntegerField name="value" label="Field" />);

    await submitText('१५०');

    expect(onSubmit).toHaveBeenCalledWith(150);
  });
});

describe('DateField', () => {
  it('submits the date from the device picker', async () => {
    const { device, onSubmit } = renderField(<DateField name="value" label="Field" />);

    await pressButton('Field');
    await act(async () => device.dateTimePicker.pick('2026-09-22'));
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith('2026-09-22');
  });
});

describe('SelectField', () => {
  it('submits the option selected in the sheet', async () => {
    const options = [{ value: 'daily', label: 'Daily' }];
    const { onSubmit } = renderField(<SelectField name="value" label="Field" options={options} />);

    await pressButton('Field');
    await userEvent.press(screen.getByRole('radio', { name: 'Daily' }));
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith('daily');
  });
});

describe('WeekdaysField', () => {
  it('submits the checked weekdays in ascending order', async () => {
    const { onSubmit } = renderField(<WeekdaysField name="value" label="Field" />, {
      initialValue: [3, 6],
    });

    await userEvent.press(screen.getByRole('checkbox', { name: 'Wed' }));
    await userEvent.press(screen.getByRole('checkbox', { name: 'Sun' }));
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith([0, 6]);
  });
});
