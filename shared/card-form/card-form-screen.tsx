import { type ReactElement, type ReactNode } from "react";

import { Button } from "@/shared/components/button";
import { FormScroll } from "@/shared/forms/form-scroll";
import { StackHeader } from "@/shared/layout/headers";
import { Screen, ScreenFooter } from "@/shared/layout/screen";

import { type CardForm } from "./use-card-form";

interface CardFormScreenProps {
  readonly form: CardForm;
  readonly title: string;
  readonly submitLabel: string;
  readonly onSubmit: () => void;
  readonly children: ReactNode;
}

/** Scrolling fields above one fixed action. */
export function CardFormScreen({
  form,
  title,
  submitLabel,
  onSubmit,
  children,
}: CardFormScreenProps): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} />
      <FormScroll control={form.control} gap={18}>
        {children}
      </FormScroll>
      <ScreenFooter>
        <Button label={submitLabel} onPress={onSubmit} />
      </ScreenFooter>
    </Screen>
  );
}
