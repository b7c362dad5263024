import { type ReactElement } from "react";
import { Platform } from "react-native";

import { useServices } from "@/core/services/services";
import { IconList, type IconListItem } from "@/shared/components/icon-list";
import { ListGroup, MenuRow } from "@/shared/components/list";
import { Column, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { openLink } from "@/shared/feedback/open-link";
import { StackHeader } from "@/shared/layout/headers";
import { Screen, ScreenScroll } from "@/shared/layout/screen";

import { SettingsSection } from "../components/settings-section";

const ON_DEVICE_FACTS: readonly IconListItem[] = [
  {
    icon: "wallet-outline",
    title: "Your cards and claims",
    description:
      "They’re left out of your phone’s automatic backups. Save a backup before you switch phones or delete the app.",
  },
  {
    icon: "bell-outline",
    title: "Reminders",
    description: "Your phone schedules them itself. They can show on your lock screen.",
  },
  {
    icon: "widgets-outline",
    title: "Widgets",
    description: Platform.select({
      ios: "They never show a person’s name, a nickname or card digits. An iPhone backup can include the credits they list.",
      default: "They never show a person’s name, a nickname or card digits.",
    }),
  },
];

const OFF_DEVICE_FACTS: readonly IconListItem[] = [
  {
    icon: "tray-arrow-up",
    title: "Files you export",
    description:
      "Backups and spreadsheets go only where you send them. They aren’t encrypted, so keep them somewhere private.",
  },
  {
    icon: "email-outline",
    title: "Mail you send us",
    description: "We see your address, subject and message. Your wallet is never attached.",
  },
  {
    icon: "star-four-points-outline",
    title: "Purchases",
    description: Platform.select({
      ios: "The App Store takes the payment and tells the app whether you have Premium. Earnback never sees your payment details.",
      default:
        "Google Play takes the payment, tells the app whether you have Premium, and keeps its own record of those requests. Earnback never sees your payment details.",
    }),
  },
];

export function PrivacyScreen(): ReactElement {
  const { privacyUrl, termsUrl } = useServices().publisher;
  return (
    <Screen>
      <StackHeader title="Privacy" />
      <ScreenScroll>
        <Column gap={6} margin={4}>
          <Text role="heading" variant="headline">
            Your wallet stays{"\n"}on this phone.
          </Text>
          <Text color="muted">
            Earnback has no account, server, ads or analytics. It never asks for a bank login or a
            full card number.
          </Text>
        </Column>
        <SettingsSection title="On this phone">
          <Surface padding={14}>
            <IconList items={ON_DEVICE_FACTS} />
          </Surface>
        </SettingsSection>
        <SettingsSection title="What can leave it">
          <Surface padding={14}>
            <IconList items={OFF_DEVICE_FACTS} />
          </Surface>
        </SettingsSection>
        <SettingsSection title="Legal">
          <ListGroup>
            <MenuRow
              icon="shield-lock-outline"
              label="Privacy policy"
              trailingIcon="arrow-top-right"
              onPress={() => openLink(privacyUrl)}
            />
            <MenuRow
              icon="file-document-outline"
              label="Terms of use"
              trailingIcon="arrow-top-right"
              onPress={() => openLink(termsUrl)}
            />
          </ListGroup>
        </SettingsSection>
      </ScreenScroll>
    </Screen>
  );
}
