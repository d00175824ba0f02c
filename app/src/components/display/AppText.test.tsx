import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../test/renderWithProviders';
import { AppText } from './AppText';

it('passes aria-live to the native text as a live region', () => {
  renderWithProviders(<AppText aria-live="polite">Received</AppText>);

  expect(screen.getByText('Received')).toHaveProp('accessibilityLiveRegion', 'polite');
});
