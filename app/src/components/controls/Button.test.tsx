import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../test/renderWithProviders';
import { Button } from './Button';

function tapButtonAt(timestamp) {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: { timestamp } });
}

describe('Button', () => {
  it('calls onPress once for a double tap', () => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Save" onPress={onPress} />);

    tapButtonAt(1000);
    tapButtonAt(1150);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('ignores a press while the promise from onPress is pending', () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    renderWithProviders(<Button label="Save" onPress={onPress} />);

    tapButtonAt(1000);
    tapButtonAt(5000);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts a press after the promise from onPress settles', async () => {
    const onPress = jest.fn(async () => {});
    renderWithProviders(<Button label="Save" onPress={onPress} />);

    await act(async () => tapButtonAt(1000));
    await act(async () => tapButtonAt(5000));

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});
