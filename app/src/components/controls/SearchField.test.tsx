import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../test/renderWithProviders';
import { SearchField } from './SearchField';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('debounces keystrokes into one search', () => {
  const onSearch = jest.fn();
  renderWithProviders(<SearchField label="Search" onSearch={onSearch} />);

  fireEvent.changeText(screen.getByLabelText('Search'), 'ra');
  jest.advanceTimersByTime(200);
  fireEvent.changeText(screen.getByLabelText('Search'), 'ravi');
  jest.advanceTimersByTime(250);

  expect(onSearch.mock.calls).toEqual([['ravi']]);
});
