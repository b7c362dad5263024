import { type ReactElement } from "react";

import { useToday } from "@/core/store/hooks";
import { type Recap } from "@/domain/recap";
import { Column } from "@/shared/components/stack";
import { Span, Text } from "@/shared/components/text";
import { useWidthClass } from "@/shared/layout/width-class";

import { describeRecap } from "../model/headline-text";

export function RecapHeadline({ recap }: { readonly recap: Recap }): ReactElement {
  const { prefix, highlight, suffix, detail } = describeRecap(recap, useToday());
  const isRegularWidth = useWidthClass() === "regular";
  return (
    <Column gap={8} marginTop={10} marginBottom={10}>
      <Text
        role="heading"
        variant="serif"
        {...(!isRegularWidth && { fontSize: 32, lineHeight: 37 })}
      >
        {prefix}
        <Span color="primary">{highlight}</Span>
        {suffix}
      </Text>
      <Text color="muted">{detail}</Text>
    </Column>
  );
}
