import { FlashList, useFlashListContext } from "@shopify/flash-list";
import { type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { RADII } from "@/config/design-tokens";
import { Column } from "@/shared/components/stack";

import { useScrollPaddingBottom } from "./insets";

export interface ListSection<Item> {
  readonly key: string;
  readonly items: readonly Item[];
}

interface GroupedListProps<Item, Section extends ListSection<Item>> {
  readonly sections: readonly (Section & ListSection<Item>)[];
  readonly getItemKey: (item: Item) => string;
  readonly renderItem: (item: Item) => ReactNode;
  readonly renderSectionHeader: (section: Section) => ReactNode;
  /** Scrolls with the list and, unlike the rows, has no gutter. */
  readonly header?: ReactElement;
  readonly footer?: ReactNode;
  /** Shown when there are no sections. */
  readonly empty?: ReactNode;
}

type Cell<Item, Section> =
  | { readonly type: "header"; readonly section: Section }
  | {
      readonly type: "item";
      readonly item: Item;
      readonly isFirst: boolean;
      readonly isLast: boolean;
    };

interface CellFrameProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly children: ReactNode;
}

function CellFrame({ isFirst, isLast, children }: CellFrameProps): ReactElement {
  const topRadius = isFirst ? RADII.panel : 0;
  const bottomRadius = isLast ? RADII.panel : 0;
  return (
    <Column
      marginHorizontal="$gutter"
      backgroundColor="$surface"
      borderColor="$border"
      borderWidth={1}
      borderTopWidth={isFirst ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {children}
    </Column>
  );
}

/** Drops a layout event that arrives after its cell was removed, on which FlashList throws. */
function CellContainer({
  index,
  onLayout,
  ...props
}: ViewProps & { readonly index: number }): ReactElement {
  const list = useFlashListContext();
  return (
    <View {...props} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)} />
  );
}

/** A virtualised screen body whose sections look like `ListGroup`s. */
export function GroupedList<Item, Section extends ListSection<Item>>({
  sections,
  getItemKey,
  renderItem,
  renderSectionHeader,
  header,
  footer,
  empty,
}: GroupedListProps<Item, Section>): ReactElement {
  const paddingBottom = useScrollPaddingBottom();
  const cells = sections.flatMap((section): Cell<Item, Section>[] => [
    { type: "header", section },
    ...section.items.map((item, index) => ({
      type: "item" as const,
      item,
      isFirst: index === 0,
      isLast: index === section.items.length - 1,
    })),
  ]);
  return (
    <FlashList
      data={cells}
      getItemType={(cell) => cell.type}
      keyExtractor={(cell) =>
        cell.type === "header" ? `header:${cell.section.key}` : getItemKey(cell.item)
      }
      renderItem={({ item: cell }) =>
        cell.type === "header" ? (
          <Column paddingHorizontal="$gutter">{renderSectionHeader(cell.section)}</Column>
        ) : (
          <CellFrame isFirst={cell.isFirst} isLast={cell.isLast}>
            {renderItem(cell.item)}
          </CellFrame>
        )
      }
      CellRendererComponent={CellContainer}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Column paddingHorizontal="$gutter" paddingBottom={paddingBottom}>
          {footer}
        </Column>
      }
      ListEmptyComponent={<Column padding="$gutter">{empty}</Column>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
