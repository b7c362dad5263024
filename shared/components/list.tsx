import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";

import { useWidthClass } from "@/shared/layout/width-class";

import { Icon, type IconName } from "./icon";
import { Column, Divider, Row, Surface } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** A surface with dividers between its children. For a long list use `GroupedList`. */
export function ListGroup({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <Surface>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Surface>
  );
}

interface SectionHeaderProps {
  readonly title: string;
  /** Shown right after the title. */
  readonly badge?: ReactNode;
  /** Shown at the right edge: a figure or a text button. */
  readonly children?: ReactNode;
}

export function SectionHeader({ title, badge, children }: SectionHeaderProps): ReactElement {
  const isStacked = useWidthClass() === "stacked";
  return (
    <Row
      minHeight="$target"
      marginTop={6}
      paddingVertical={isStacked ? 6 : 0}
      columnGap={12}
      flexWrap="wrap"
      alignContent="center"
      justifyContent="space-between"
    >
      <Row gap={8} flexShrink={1}>
        <Text role="heading" variant="heading" flexShrink={1}>
          {title}
        </Text>
        {badge}
      </Row>
      {children}
    </Row>
  );
}

/** Below this width for the title, the trailing part moves to its own line. */
const MIN_CONTENT_WIDTH = 164;

interface ListRowProps {
  readonly title: string;
  /** A string, or inline `Span`s. */
  readonly subtitle?: ReactNode;
  /** An icon tile or card thumbnail. */
  readonly leading?: ReactNode;
  /** A figure, badge or control. It is outside the row's target, so screen readers reach it. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const isStacked = useWidthClass() === "stacked";
  const content = (
    <Row gap={12} minHeight={62} paddingVertical={10}>
      {leading}
      <Column flex={1}>
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
      </Column>
    </Row>
  );
  return (
    <Row paddingHorizontal={14} columnGap={8} flexWrap="wrap" justifyContent="flex-end">
      <Column flexGrow={1} flexShrink={1} flexBasis={isStacked ? "100%" : MIN_CONTENT_WIDTH}>
        {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
      </Column>
      {trailing && (
        <Column alignItems="flex-end" maxWidth="100%" paddingVertical={6}>
          {trailing}
        </Column>
      )}
    </Row>
  );
}

interface MenuRowProps {
  readonly icon: IconName;
  readonly label: string;
  readonly description?: string;
  /** The setting's current value. */
  readonly value?: string;
  readonly trailingIcon?: IconName;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

/** A row of a settings group or action menu. */
export function MenuRow({
  icon,
  label,
  description,
  value,
  trailingIcon = "chevron-right",
  isDestructive,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      onPress={onPress}
    >
      <Row minHeight={50} gap={12} paddingLeft={14} paddingRight={10} paddingVertical={10}>
        <Icon name={icon} size={22} color={isDestructive ? "danger" : "primary"} />
        <Column flex={1}>
          <Row columnGap={12} flexWrap="wrap" justifyContent="space-between">
            <Text color={isDestructive ? "danger" : "text"} flexShrink={1}>
              {label}
            </Text>
            {value !== undefined && (
              <Text color="muted" fontSize={14} numberOfLines={2} flexShrink={1}>
                {value}
              </Text>
            )}
          </Row>
          {description !== undefined && <Text variant="caption">{description}</Text>}
        </Column>
        <Column marginLeft={-6}>
          <Icon name={trailingIcon} color="muted" />
        </Column>
      </Row>
    </Touchable>
  );
}
