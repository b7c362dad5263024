import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { type ReactElement } from "react";

import { type TabParamList } from "@/core/navigation/routes";
import { CreditsScreen } from "@/features/credits/screens/credits-screen";
import { InsightsScreen } from "@/features/insights/screens/insights-screen";
import { useRecapAutoOpen } from "@/features/recap/hooks/use-recap-auto-open";
import { SettingsScreen } from "@/features/settings/screens/settings-screen";
import { WalletScreen } from "@/features/wallet/screens/wallet-screen";
import { WhichCardScreen } from "@/features/which-card/screens/which-card-screen";
import { Icon, type IconName } from "@/shared/components/icon";

import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? "text" : "muted"} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  useRecapAutoOpen();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen
        name="Wallet"
        component={WalletScreen}
        options={createTabOptions("Wallet", "wallet-outline")}
      />
      <Tab.Screen
        name="Credits"
        component={CreditsScreen}
        options={createTabOptions("Credits", "ticket-confirmation-outline")}
      />
      <Tab.Screen
        name="WhichCard"
        component={WhichCardScreen}
        options={createTabOptions("Which card", "credit-card-search-outline")}
      />
      <Tab.Screen
        name="Insights"
        component={InsightsScreen}
        options={createTabOptions("Insights", "chart-box-outline")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions("Settings", "cog-outline")}
      />
    </Tab.Navigator>
  );
}
