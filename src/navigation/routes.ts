import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { HoldDraft } from '../domain/draft/holdDraft';
import type { CategoryFilter } from '../domain/history/history';

export type PaywallReason =
  | 'holdLimit'
  | 'goalLimit'
  | 'extensionLimit'
  | 'customCooldown'
  | 'priceAlert'
  | 'analytics'
  | 'ads'
  | 'general';

export interface LabelledCategoryFilter extends CategoryFilter {
  /** The time range as Analytics shows it. */
  rangeLabel: string;
}

export type TabParamList = {
  Home: undefined;
  Goals: undefined;
  History: { categoryFilter?: LabelledCategoryFilter } | undefined;
  Analytics: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Camera returns its picture as `photoUri`. */
  Capture: { initialDraft: HoldDraft; photoUri?: string };
  Camera: undefined;
  HoldDetail: { holdId: string };
  /** `holdId` is the first card of the stack. */
  Decision: { holdId: string };
  Browser: { url: string };
  GoalDetail: { goalId: string };
  GoalForm: { goalId: string } | undefined;
  Paywall: { reason: PaywallReason };
  Settings: undefined;
  Import: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
