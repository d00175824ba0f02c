import { act, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import Toast from 'react-native-toast-message';

import { BottomSheet, Button, showToast, ToastHost } from '..';
import { pressButton } from '../test/pressButton';
import { renderWithProviders } from '../test/renderWithProviders';

// The toast's animation would otherwise update state outside `act`.
jest.useFakeTimers();

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <BottomSheet title="Advance" isOpen={isOpen} onClose={() => setIsOpen(false)} />
      <ToastHost />
    </>
  );
}

async function showToastOverSheet() {
  renderWithProviders(<ScreenWithSheet />);
  await pressButton('Open');
  act(() => showToast('Saved'));
}

describe('a toast while a sheet is open', () => {
  it("renders inside the sheet's modal", async () => {
    await showToastOverSheet();

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
  });

  it('stays visible after the sheet closes', async () => {
    await showToastOverSheet();

    await pressButton('Close');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('is not shown again if it was hidden before the sheet closes', async () => {
    await showToastOverSheet();
    act(() => Toast.hide());

    await pressButton('Close');

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });
});
