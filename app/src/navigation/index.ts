import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AppParamList } from './routeParams';

export type { AppParamList, SignedOutParamList, TabParamList } from './routeParams';

type AppNavigation = NativeStackNavigationProp<AppParamList>;

export type AppScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
