import { type ReactElement, type ReactNode } from "react";

import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

interface SettingsSectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <Column gap={8} marginTop={4}>
      <Text role="heading" variant="overline" marginHorizontal={4}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
