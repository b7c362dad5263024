import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode } from "react";

import { IconButton } from "@/shared/components/button";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

interface HeaderProps {
  readonly title: string;
  /** The action at the right edge. */
  readonly children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <Row
      minHeight={64}
      columnGap={12}
      rowGap={4}
      paddingVertical={10}
      flexWrap="wrap"
      alignContent="center"
      paddingHorizontal="$gutter"
      justifyContent="space-between"
    >
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {children}
    </Row>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** Shows Close instead of Back. */
  readonly isModal?: boolean;
}

export function StackHeader({ title, isModal, children }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row minHeight={64} gap={12} paddingHorizontal="$gutter">
      <IconButton
        icon={isModal ? "close" : "chevron-left"}
        label={isModal ? "Close" : "Back"}
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        variant="heading"
        flex={1}
        textAlign="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      <Column minWidth="$target">{children}</Column>
    </Row>
  );
}
