import { useState, type ReactElement } from "react";

import { CATALOG } from "@/catalog/catalog";
import { getIssuerShortName, searchCatalog } from "@/domain/catalog-search";
import { groupBy } from "@/domain/collections";
import { type CatalogCard } from "@/domain/schemas/catalog";
import { TextButton } from "@/shared/components/button";
import { Chip, ChipScroller } from "@/shared/components/chip";
import { SectionHeader } from "@/shared/components/list";
import { Column, Row } from "@/shared/components/stack";
import { SearchField } from "@/shared/forms/text-field";
import { GroupedList, type ListSection } from "@/shared/layout/grouped-list";
import { ScreenFooter } from "@/shared/layout/screen";
import { MISSING_CARD_SUBJECT, useSendMail } from "@/shared/mail/use-send-mail";

import { CatalogRow } from "./catalog-row";
import { NoResults } from "./no-results";

/** Null selects every issuer. */
const ISSUER_FILTERS = [null, ...new Set(CATALOG.map(({ issuer }) => issuer))];

/** Groups the matches by issuer, starting with the issuer of the best match. */
function listSections(query: string, issuer: string | null): ListSection<CatalogCard>[] {
  const matches = searchCatalog(CATALOG, query).filter(
    (product) => issuer === null || product.issuer === issuer,
  );
  return [...groupBy(matches, (product) => product.issuer)].map(([key, items]) => ({ key, items }));
}

interface CatalogBrowserProps {
  readonly heldProductIds: ReadonlySet<string>;
  readonly onSelectCard: (catalogCardId: string) => void;
  /** `name` is the search text. */
  readonly onCreateCard: (name: string) => void;
}

export function CatalogBrowser({
  heldProductIds,
  onSelectCard,
  onCreateCard,
}: CatalogBrowserProps): ReactElement {
  const sendMail = useSendMail();
  const [query, setQuery] = useState("");
  const [issuer, setIssuer] = useState<string | null>(null);
  const sections = listSections(query, issuer);
  const resultsKey = sections.flatMap(({ items }) => items.map(({ id }) => id)).join();
  const createCard = (): void => onCreateCard(query.trim());
  return (
    <>
      <Column gap={8} paddingHorizontal="$gutter" paddingTop={2}>
        <SearchField label="Search by card or bank" value={query} onChangeText={setQuery} />
        <ChipScroller>
          {ISSUER_FILTERS.map((filter) => (
            <Chip
              key={filter ?? ""}
              label={filter === null ? "All" : getIssuerShortName(filter)}
              isSelected={filter === issuer}
              onPress={() => setIssuer(filter)}
            />
          ))}
        </ChipScroller>
      </Column>
      {/* The key resets the scroll offset, so that new results start at the best match. */}
      <GroupedList
        key={resultsKey}
        sections={sections}
        getItemKey={({ id }) => id}
        renderSectionHeader={({ key }) => <SectionHeader title={key} />}
        renderItem={(product) => (
          <CatalogRow
            product={product}
            isHeld={heldProductIds.has(product.id)}
            onPress={() => onSelectCard(product.id)}
          />
        )}
        empty={
          <NoResults
            query={query}
            issuer={issuer}
            onClearIssuer={() => setIssuer(null)}
            onCreateCard={createCard}
          />
        }
      />
      <ScreenFooter>
        <Row marginVertical={-6} columnGap={16} flexWrap="wrap" justifyContent="space-between">
          <TextButton label="Card missing?" onPress={() => sendMail(MISSING_CARD_SUBJECT)} />
          <TextButton icon="plus" label="Create your own" onPress={createCard} />
        </Row>
      </ScreenFooter>
    </>
  );
}
