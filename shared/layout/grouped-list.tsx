import { FlashList, useFlashListContext } from "@shopify/flash-list";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { GUTTER, RADII } from "@/config/design-tokens";
import { memoizeLatest } from "@/domain/collections";
import { Column } from "@/shared/components/stack";
import { useColor } from "@/shared/theme/use-color";

import { useScrollPaddingBottom } from "./insets";

export interface ListSection<Item> {
  readonly key: string;
  readonly items: readonly Item[];
}

interface GroupedListProps<Item, Section extends ListSection<Item>> {
  readonly sections: readonly (Section & ListSection<Item>)[];
  readonly getItemKey: (item: Item) => string;
  /** While this function and an item keep their identity, that row is not rendered again. */
  readonly renderItem: (item: Item) => ReactNode;
  readonly renderSectionHeader: (section: Section) => ReactNode;
  /** Scrolls with the list and, unlike the rows, has no gutter. */
  readonly header?: ReactElement;
  readonly footer?: ReactNode;
  /** Shown when there are no sections. */
  readonly empty?: ReactNode;
}

interface Cell {
  readonly key: string;
  readonly type: "header" | "row";
  readonly render: () => ReactElement;
}

interface RowOptions<Item> {
  readonly key: string;
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly backgroundColor: string;
  readonly borderColor: string;
  readonly renderItem: (item: Item) => ReactNode;
}

function createRowCell<Item>(
  item: Item,
  { key, isFirst, isLast, renderItem, ...colors }: RowOptions<Item>,
): Cell {
  return {
    key,
    type: "row",
    render: () => (
      <View style={[styles.row, colors, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {renderItem(item)}
      </View>
    ),
  };
}

/** Runs for every row after each claim; zustand's `shallow` would build two maps per row. */
function areOptionsEqual<Item>(first: RowOptions<Item>, second: RowOptions<Item>): boolean {
  const secondValues = Object.values(second);
  return Object.values(first).every((value, index) => value === secondValues[index]);
}

function renderCell({ item }: { readonly item: Cell }): ReactElement {
  return item.render();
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
export function GroupedList<Item extends object, Section extends ListSection<Item>>({
  sections,
  getItemKey,
  renderItem,
  renderSectionHeader,
  header,
  footer,
  empty,
}: GroupedListProps<Item, Section>): ReactElement {
  const paddingBottom = useScrollPaddingBottom();
  const backgroundColor = useColor("surface");
  const borderColor = useColor("border");
  const [getRowCell] = useState(() => memoizeLatest(createRowCell<Item>, areOptionsEqual));
  const cells = sections.flatMap((section): Cell[] => [
    {
      key: `header:${section.key}`,
      type: "header",
      render: () => <View style={styles.sectionHeader}>{renderSectionHeader(section)}</View>,
    },
    ...section.items.map((item, index) =>
      getRowCell(item, {
        key: getItemKey(item),
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
        backgroundColor,
        borderColor,
        renderItem,
      }),
    ),
  ]);
  return (
    <FlashList
      data={cells}
      getItemType={({ type }) => type}
      keyExtractor={({ key }) => key}
      renderItem={renderCell}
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

const styles = StyleSheet.create({
  sectionHeader: { paddingHorizontal: GUTTER },
  row: { marginHorizontal: GUTTER, borderWidth: 1, borderTopWidth: 0 },
  firstRow: {
    // The border is outside the cell, so that rows with equal content have equal heights.
    marginTop: -1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
  },
  lastRow: { borderBottomLeftRadius: RADII.panel, borderBottomRightRadius: RADII.panel },
});
