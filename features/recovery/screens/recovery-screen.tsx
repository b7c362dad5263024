import { type ReactElement } from "react";

import { type DomainError } from "@/domain/result";
import { type Wallet } from "@/domain/wallet";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { Screen } from "@/shared/layout/screen";

export interface RecoveryActions {
  /** Loads the stored wallet again and resolves with whether it opened. */
  readonly loadWallet: () => Promise<boolean>;
  /** Replaces the stored data with `backup`, or with an empty wallet. Rejects if the save fails. */
  readonly overwriteWallet: (backup?: Wallet) => Promise<void>;
  readonly readRawData: () => Promise<Record<string, string | null>>;
}

export function RecoveryScreen({
  error,
  loadWallet,
}: RecoveryActions & { readonly error: DomainError }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title="Your wallet didn’t open"
        description={error.message}
      >
        <Button label="Try again" onPress={loadWallet} />
      </EmptyState>
    </Screen>
  );
}
