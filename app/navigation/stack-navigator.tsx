import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { type StackParamList } from "@/core/navigation/routes";
import { useWalletState } from "@/core/store/hooks";
import { AddCardScreen } from "@/features/add-card/screens/add-card-screen";
import { CardSetupScreen } from "@/features/add-card/screens/card-setup-screen";
import { CustomCardScreen } from "@/features/add-card/screens/custom-card-screen";
import { CardDetailScreen } from "@/features/card-detail/screens/card-detail-screen";
import { CatchUpScreen } from "@/features/catch-up/screens/catch-up-screen";
import { EditCardScreen } from "@/features/edit-card/screens/edit-card-screen";
import { HouseholdScreen } from "@/features/household/screens/household-screen";
import { OnboardingScreen } from "@/features/onboarding/screens/onboarding-screen";
import { PaywallScreen } from "@/features/paywall/screens/paywall-screen";
import { PointValuesScreen } from "@/features/point-values/screens/point-values-screen";
import { RecapScreen } from "@/features/recap/screens/recap-screen";
import { RemindersScreen } from "@/features/reminders/screens/reminders-screen";
import { PrivacyScreen } from "@/features/settings/screens/privacy-screen";
import { SignupBonusesScreen } from "@/features/signup-bonuses/screens/signup-bonuses-screen";

import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  const hasOnboarded = useWalletState((state) => state.wallet.settings.hasOnboarded);
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
    >
      {hasOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CardSetup" component={CardSetupScreen} />
          <Stack.Screen name="CustomCard" component={CustomCardScreen} />
          <Stack.Screen name="CardDetail" component={CardDetailScreen} />
          <Stack.Screen name="EditCard" component={EditCardScreen} />
          <Stack.Screen name="CatchUp" component={CatchUpScreen} />
          <Stack.Screen name="Household" component={HouseholdScreen} />
          <Stack.Screen name="PointValues" component={PointValuesScreen} />
          <Stack.Screen name="SignupBonuses" component={SignupBonusesScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          {/* Not presented as native modals, which on iOS would cover sheets and toasts. */}
          <Stack.Group
            screenOptions={{
              animation: isMotionReduced ? "none" : "slide_from_bottom",
              animationDuration: 320,
              gestureEnabled: false,
            }}
          >
            <Stack.Screen name="AddCard" component={AddCardScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Recap" component={RecapScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
