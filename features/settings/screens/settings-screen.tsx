import Constants from "expo-constants";
import { type ReactElement } from "react";

import { CATALOG_DATE } from "@/catalog/catalog";
import { formatDate } from "@/domain/dates";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { TabHeader } from "@/shared/layout/headers";
import { Screen, ScreenScroll } from "@/shared/layout/screen";

import { BackupSection } from "../components/backup-section";
import { HelpSection } from "../components/help-section";
import { PreferencesSection } from "../components/preferences-section";
import { PremiumCard } from "../components/premium-card";
import { SettingsSection } from "../components/settings-section";
import { WalletSection } from "../components/wallet-section";

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScroll>
        <PremiumCard />
        <SettingsSection title="Your wallet">
          <WalletSection />
        </SettingsSection>
        <SettingsSection title="Preferences">
          <PreferencesSection />
        </SettingsSection>
        <SettingsSection title="Your data stays on this phone">
          <BackupSection />
        </SettingsSection>
        <SettingsSection title="Help">
          <HelpSection />
        </SettingsSection>
        <Column gap={2} marginVertical={8}>
          <Text variant="control" color="muted" textAlign="center">
            Earnback {Constants.expoConfig?.version}
          </Text>
          <Text variant="footnote" textAlign="center">
            Card details as of {formatDate(CATALOG_DATE, "MMMM d, yyyy")}
          </Text>
          <Text variant="footnote" textAlign="center">
            Terms change, so check with your issuer.
          </Text>
        </Column>
      </ScreenScroll>
    </Screen>
  );
}
