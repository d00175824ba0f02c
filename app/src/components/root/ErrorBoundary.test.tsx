import { screen } from '@testing-library/react-native';

import { AppText } from '../display/AppText';
import { pressButton } from '../test/pressButton';
import { renderWithProviders } from '../test/renderWithProviders';
import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

it('renders the screens again on retry after a render error', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getTitle = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Title = () => <AppText>{getTitle()}</AppText>;
  renderWithProviders(
    <ErrorBoundary>
      <Title />
    </ErrorBoundary>,
  );
  getTitle.mockImplementation(() => 'Today');

  await pressButton('Try again');

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
