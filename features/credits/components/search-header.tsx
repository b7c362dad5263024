import { type ReactElement } from "react";

import { IconButton, TextButton } from "@/shared/components/button";
import { Column, Row } from "@/shared/components/stack";
import { SearchField } from "@/shared/forms/text-field";
import { TabHeader } from "@/shared/layout/headers";

interface SearchHeaderProps {
  /** Null shows the title instead of the field. */
  readonly query: string | null;
  readonly onChange: (query: string | null) => void;
}

export function SearchHeader({ query, onChange }: SearchHeaderProps): ReactElement {
  if (query === null) {
    return (
      <TabHeader title="Credits">
        <IconButton icon="magnify" label="Search" onPress={() => onChange("")} />
      </TabHeader>
    );
  }
  return (
    <Row minHeight={64} gap={12} paddingHorizontal="$gutter">
      <Column flex={1}>
        <SearchField
          autoFocus
          label="Search credits"
          placeholder="Credit, card or store"
          value={query}
          onChangeText={onChange}
        />
      </Column>
      <TextButton
        label="Cancel"
        accessibilityLabel="Cancel search"
        onPress={() => onChange(null)}
      />
    </Row>
  );
}
