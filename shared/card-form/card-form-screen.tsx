import { type ReactElement, type ReactNode } from "react";

import { Button } from "@/shared/components/button";
import { StackHeader } from "@/shared/layout/headers";
import { Screen, ScreenFooter, ScreenScroll } from "@/shared/layout/screen";

interface CardFormScreenProps {
  readonly title: string;
  readonly submitLabel: string;
  readonly onSubmit: () => void;
  readonly children: ReactNode;
}

/** Scrolling fields above one fixed action. */
export function CardFormScreen({
  title,
  submitLabel,
  onSubmit,
  children,
}: CardFormScreenProps): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScroll contentContainerStyle={{ gap: 18, paddingBottom: 24 }}>{children}</ScreenScroll>
      <ScreenFooter>
        <Button label={submitLabel} onPress={onSubmit} />
      </ScreenFooter>
    </Screen>
  );
}
