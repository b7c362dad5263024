import { type ComponentProps, type ReactElement } from "react";

import { RecoveryScreen } from "@/features/recovery/screens/recovery-screen";
import { ThemeProvider } from "@/shared/theme/theme-provider";

import { OverlayProvider } from "./overlay-provider";

/** The app without a wallet: no store and no navigator. */
export function RecoveryRoot(props: ComponentProps<typeof RecoveryScreen>): ReactElement {
  return (
    <ThemeProvider>
      <OverlayProvider>
        <RecoveryScreen {...props} />
      </OverlayProvider>
    </ThemeProvider>
  );
}
