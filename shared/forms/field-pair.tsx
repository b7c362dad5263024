import { type ReactElement, type ReactNode } from "react";

import { Column, Row } from "@/shared/components/stack";
import { useWidthClass } from "@/shared/layout/width-class";

interface FieldPairProps {
  readonly first: ReactNode;
  readonly second: ReactNode;
  /** Splits the width 3:2 instead of evenly. */
  readonly isFirstWider?: boolean;
}

/** Two fields side by side, or one above the other when their labels would wrap. */
export function FieldPair({ first, second, isFirstWider }: FieldPairProps): ReactElement {
  if (useWidthClass() === "stacked") {
    return (
      <Column gap={18}>
        {first}
        {second}
      </Column>
    );
  }
  return (
    <Row gap={10} alignItems="flex-start">
      <Column flex={isFirstWider ? 3 : 2}>{first}</Column>
      {second && <Column flex={2}>{second}</Column>}
    </Row>
  );
}
