import { styled } from "@tamagui/core";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

export interface FieldProps {
  readonly label: string;
  /** Leaves the label to screen readers, where a placeholder or icon already names the field. */
  readonly isLabelHidden?: boolean;
  readonly hint?: string;
  /** Shown in place of `hint`. */
  readonly error?: string;
}

/** The bordered box of an input or picker. */
export const FieldBox = styled(Row, {
  minHeight: 50,
  gap: 8,
  paddingHorizontal: 14,
  borderWidth: 1,
  borderColor: "$border",
  borderRadius: "$panel",
  backgroundColor: "$surface",
});

/** Puts a label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactElement {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);
  const note = error ?? hint;
  return (
    <Column gap={6}>
      {!isLabelHidden && <Text variant="control">{label}</Text>}
      {children}
      {note !== undefined && (
        <Text variant="caption" color={error ? "danger" : "muted"}>
          {note}
        </Text>
      )}
    </Column>
  );
}
