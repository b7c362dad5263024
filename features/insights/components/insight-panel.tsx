import { type ReactElement, type ReactNode } from "react";

import { Row, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

interface InsightPanelProps {
  readonly title: string;
  /** Shown at the right edge of the title. */
  readonly trailing: ReactNode;
  readonly children: ReactNode;
}

export function InsightPanel({ title, trailing, children }: InsightPanelProps): ReactElement {
  return (
    <Surface gap={10} padding={14}>
      <Row columnGap={12} flexWrap="wrap" justifyContent="space-between">
        <Text role="heading" variant="heading" flexShrink={1}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Surface>
  );
}
