import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';
import { useFormik } from 'formik';

import { FormScreen, Screen, TextField } from '..';
import { pressButton } from '../test/pressButton';
import { renderWithProviders } from '../test/renderWithProviders';

const Stack = createNativeStackNavigator();

function NameFormScreen({ navigation }) {
  const form = useFormik({
    initialValues: { name: '' },
    onSubmit: async () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} title="Add staff" submitLabel="Save">
      <TextField name="name" label="Name" />
    </FormScreen>
  );
}

function renderFormScreen() {
  renderWithProviders(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => <Screen title="Staff" />}</Stack.Screen>
        <Stack.Screen name="Form" component={NameFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

async function renderEditedFormScreen() {
  renderFormScreen();
  await userEvent.type(screen.getByLabelText('Name'), 'Ravi');
}

describe('FormScreen', () => {
  it('closes an unchanged form without confirmation', async () => {
    renderFormScreen();

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Staff' })).toBeOnTheScreen();
  });

  it('keeps typed text when discarding is cancelled', async () => {
    await renderEditedFormScreen();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
  });

  it('closes when discarding is confirmed', async () => {
    await renderEditedFormScreen();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Staff' })).toBeOnTheScreen();
  });

  it('lets onSubmit close an edited form without confirmation', async () => {
    await renderEditedFormScreen();

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Staff' })).toBeOnTheScreen();
  });
});
