import { type ComponentProps, type ReactElement } from "react";

import { type DomainError } from "@/domain/result";
import { Banner } from "@/shared/components/banner";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { ListGroup, MenuRow } from "@/shared/components/list";
import { Column } from "@/shared/components/stack";
import { Screen, ScreenScroll } from "@/shared/layout/screen";

import { useRecoveryScreen, type RecoveryActions } from "../hooks/use-recovery-screen";

interface Explanation extends ComponentProps<typeof EmptyState> {
  /** Shown after a retry fails. */
  readonly nextStep: string;
}

const UNREADABLE: Explanation = {
  icon: "wallet-outline",
  tone: "warning",
  title: "Your wallet didn’t open",
  description:
    "Earnback couldn’t read the cards and claims stored on this phone. Nothing changes until you choose.",
  nextStep: "Close Earnback completely and open it again. If that doesn’t help, restore a backup.",
};

const NEWER_VERSION: Explanation = {
  icon: "cellphone-arrow-down",
  tone: "primary",
  title: "Earnback needs an update",
  description:
    "Your wallet was stored by a newer version of Earnback. Update the app to open it, with everything as you left it.",
  nextStep: "Install the latest Earnback from your app store, then open it again.",
};

export function RecoveryScreen({
  error,
  ...actions
}: RecoveryActions & { readonly error: DomainError }): ReactElement {
  const {
    activeTask,
    isExporting,
    hasRetryFailed,
    destinationDialog,
    retryLoad,
    exportRawData,
    restoreBackup,
    confirmReset,
  } = useRecoveryScreen(actions);
  const { nextStep, ...explanation } = error.code === "newer-version" ? NEWER_VERSION : UNREADABLE;
  return (
    <Screen>
      <ScreenScroll contentContainerStyle={{ justifyContent: "center" }}>
        <EmptyState {...explanation} />
        <Button label="Try again" isLoading={activeTask === "retry"} onPress={retryLoad} />
        {hasRetryFailed && (
          <Column role="alert" aria-live="polite">
            <Banner
              tone="warning"
              icon="alert-circle-outline"
              title="It still won’t open"
              description={nextStep}
            />
          </Column>
        )}
        <ListGroup>
          <MenuRow
            icon="tray-arrow-up"
            label="Save the raw data"
            description="Keep a copy of what’s stored"
            value={isExporting ? "Exporting…" : undefined}
            onPress={exportRawData}
          />
          <MenuRow
            icon="tray-arrow-down"
            label="Restore from a backup"
            description="Use a file you exported earlier"
            value={activeTask === "restore" ? "Loading…" : undefined}
            onPress={restoreBackup}
          />
          <MenuRow
            icon="trash-can-outline"
            label="Start over"
            description="Erase this wallet and begin again"
            isDestructive
            value={activeTask === "reset" ? "Erasing…" : undefined}
            onPress={confirmReset}
          />
        </ListGroup>
      </ScreenScroll>
      {destinationDialog}
    </Screen>
  );
}
