import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalTime, NetworkSummary } from '@treadcast/common';

export interface NetworkDetailParams {
  networkId: string;
  /** The hour that the chart opens at. */
  time?: LocalTime;
  distanceKm?: number | null;
}

/** The action that needed Pro. The Paywall completes it after a purchase or a restore. */
export interface PaywallParams {
  networkToWatch?: NetworkSummary;
  nextRoute?: RootRoute;
}

export type TabParamList = {
  Nearby: undefined;
  Watched: undefined;
  Planner: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NetworkDetail: NetworkDetailParams;
  Paywall: PaywallParams | undefined;
  Roundup: undefined;
  Settings: undefined;
  WatchSelection: undefined;
  WatchSummary: undefined;
};

export type RootRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// Types `useNavigation` everywhere, in the form that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
