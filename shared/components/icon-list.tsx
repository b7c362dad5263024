import { type ReactElement } from "react";

import { IconTile, type IconName } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";

export interface IconListItem {
  readonly icon: IconName;
  readonly title: string;
  readonly description: string;
}

export function IconList({ items }: { readonly items: readonly IconListItem[] }): ReactElement {
  return (
    <Column gap={16}>
      {items.map(({ icon, title, description }) => (
        <Row key={title} gap={12} alignItems="flex-start">
          <IconTile name={icon} />
          <Column flex={1}>
            <Text variant="label">{title}</Text>
            <Text variant="caption">{description}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
