import { type ReactElement, type ReactNode } from "react";

import { Column, Row } from "@/shared/components/stack";
import { useWidthClass } from "@/shared/layout/width-class";

interface FieldPairProps {
  readonly wide: ReactNode;
  readonly narrow: ReactNode;
}

/** Two fields side by side, or one above the other when their labels would wrap. */
export function FieldPair({ wide, narrow }: FieldPairProps): ReactElement {
  if (useWidthClass() === "stacked") {
    return (
      <Column gap={18}>
        {wide}
        {narrow}
      </Column>
    );
  }
  return (
    <Row gap={10} alignItems="flex-start">
      <Column flex={3}>{wide}</Column>
      {narrow && <Column flex={2}>{narrow}</Column>}
    </Row>
  );
}
