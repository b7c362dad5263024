import { FlashList, useFlashListContext } from "@shopify/flash-list";
import { type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { GUTTER, RADII } from "@/config/design-tokens";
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
  const rowColors = { backgroundColor: useColor("surface"), borderColor: useColor("border") };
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
          <View style={styles.sectionHeader}>{renderSectionHeader(cell.section)}</View>
        ) : (
          <View
            style={[
              styles.row,
              rowColors,
              cell.isFirst && styles.firstRow,
              cell.isLast && styles.lastRow,
            ]}
          >
            {renderItem(cell.item)}
          </View>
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

const styles = StyleSheet.create({
  sectionHeader: { paddingHorizontal: GUTTER },
  row: { marginHorizontal: GUTTER, borderWidth: 1, borderTopWidth: 0 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
  },
  lastRow: { borderBottomLeftRadius: RADII.panel, borderBottomRightRadius: RADII.panel },
});
