import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';

/** Returns a function that closes the screen, or undefined for a tab and a stack's first screen. */
export function useGoBack(): (() => void) | undefined {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  if (!navigation || !route) return undefined;

  const { type, routes } = navigation.getState();
  return type === 'stack' && routes[0]?.key !== route.key ? () => navigation.goBack() : undefined;
}
