import { type ReactElement } from "react";

import { useRestoreBackup } from "@/shared/backup/use-restore-backup";
import { CardIllustration } from "@/shared/cards/card-illustration";
import { Button, TextButton } from "@/shared/components/button";
import { IconList, type IconListItem } from "@/shared/components/icon-list";
import { Column } from "@/shared/components/stack";
import { Span, Text } from "@/shared/components/text";
import { HeroPage } from "@/shared/layout/hero-page";

import { Logo } from "../components/logo";
import { useOnboarding } from "../hooks/use-onboarding";

/** In a shorter window the illustration would push the privacy note out of view. */
const MIN_ILLUSTRATED_HEIGHT = 740;

const BENEFITS: readonly IconListItem[] = [
  {
    icon: "ticket-confirmation-outline",
    title: "Every credit in one list",
    description: "Pick your cards and see what’s left.",
  },
  {
    icon: "bell-outline",
    title: "A nudge before they expire",
    description: "One reminder, a few days ahead.",
  },
  {
    icon: "lock-outline",
    title: "Stays on this phone",
    description: "No account, no bank login, nothing uploaded.",
  },
];

export function OnboardingScreen(): ReactElement {
  const { isFinishing, finishOnboarding } = useOnboarding();
  const { restoreBackup, isRestoring } = useRestoreBackup(finishOnboarding);

  return (
    <HeroPage
      header={<Logo />}
      actions={
        <>
          <Button
            label="Get started"
            isLoading={isFinishing}
            isDisabled={isRestoring}
            onPress={finishOnboarding}
          />
          <TextButton
            label={isRestoring ? "Loading your backup…" : "Restore from a backup"}
            color="text"
            isDisabled={isFinishing}
            onPress={restoreBackup}
          />
        </>
      }
    >
      <Column flexGrow={1} gap={20} justifyContent="center">
        <CardIllustration minWindowHeight={MIN_ILLUSTRATED_HEIGHT} />
        <Text role="heading" variant="display">
          Get your annual{"\n"}fees <Span color="primary">back.</Span>
        </Text>
        <IconList items={BENEFITS} />
      </Column>
    </HeroPage>
  );
}
