import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';

import { buildTabOptions, FloatingTabBar } from '.';
import { Screen } from '../../components';
import { renderWithProviders } from '../../components/test/renderWithProviders';

// After a tab change, the navigator sets state from a timer, which would fire outside `act`.
jest.useFakeTimers();

const Tabs = createBottomTabNavigator();

function TitleScreen({ route }) {
  return <Screen title={route.name} />;
}

function renderTabs() {
  renderWithProviders(
    <NavigationContainer>
      <Tabs.Navigator tabBar={(props) => <FloatingTabBar {...props} />}>
        <Tabs.Screen
          name="Inbox"
          component={TitleScreen}
          options={buildTabOptions({ title: 'Inbox', icon: 'inbox', badgeCount: 2 })}
        />
        <Tabs.Screen
          name="Me"
          component={TitleScreen}
          options={buildTabOptions({ title: 'Me', icon: 'user' })}
        />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
}

describe('FloatingTabBar', () => {
  it('opens the screen of the pressed tab', async () => {
    renderTabs();

    await userEvent.press(screen.getByRole('tab', { name: 'Me' }));

    expect(await screen.findByRole('heading', { name: 'Me' })).toBeOnTheScreen();
  });

  it('exposes the badge count to screen readers', async () => {
    renderTabs();

    expect(await screen.findByRole('tab', { name: 'Inbox' })).toHaveAccessibilityValue({
      text: '2 new',
    });
  });
});
