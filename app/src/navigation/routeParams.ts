import type { RequestCodeInput } from '@dinbahi/domain/auth';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type SignedOutParamList = {
  SignIn: undefined;
  SignInCode: { recipient: RequestCodeInput };
};

/** The tabs of all roles. */
export type TabParamList = {
  Today: undefined;
  Staff: undefined;
  Payroll: undefined;
  Messages: undefined;
  More: undefined;
  Home: undefined;
  Leave: undefined;
  Inbox: undefined;
  Me: undefined;
};

/** The stack of a signed-in user, grouped by feature. */
export type AppParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Onboarding
  Welcome: undefined;
  CreateBusiness: undefined;
  AcceptInvite: { inviteCode: string } | undefined;

  // Account
  Businesses: undefined;
  Profile: undefined;
};
