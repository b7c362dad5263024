import { type BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type CompositeScreenProps, type NavigatorScreenParams } from "@react-navigation/native";
import { type NativeStackScreenProps } from "@react-navigation/native-stack";

import { type CardDetails } from "@/domain/actions/cards";

/** Why the Paywall opened. `catalogCardId` is the card that did not fit the free plan. */
export type PaywallReason =
  | { readonly feature: "cards"; readonly catalogCardId?: string }
  | { readonly feature: "insights" | "reminders" | "household" | "read-only" | "upgrade" };

/** What is known about a new card before its product is picked. */
export interface CardPrefill extends Pick<
  CardDetails,
  "ownerId" | "anniversaryMonth" | "anniversaryDay"
> {
  /** In a product change, the card that closes when the new one is saved. */
  readonly replacedCardId?: string;
}

export type CreditsView = "open" | "claimed" | "missed";

export type TabParamList = {
  Wallet: undefined;
  Credits: { view?: CreditsView } | undefined;
  WhichCard: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddCard: { prefill?: CardPrefill } | undefined;
  CardSetup: { catalogCardId: string; prefill?: CardPrefill };
  CustomCard: { name?: string; prefill?: CardPrefill } | undefined;
  CardDetail: { userCardId: string };
  EditCard: { userCardId: string };
  CatchUp: { userCardId: string };
  Paywall: PaywallReason;
  Recap: undefined;
  Household: undefined;
  PointValues: undefined;
  SignupBonuses: undefined;
  Reminders: undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<"Tabs">
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
