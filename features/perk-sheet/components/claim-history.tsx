import { useMemo, useState, type ReactElement } from "react";

import { useWallet } from "@/core/store/hooks";
import { listPerkHistory } from "@/domain/credit-lists";
import { type CardPerk } from "@/domain/held-cards";
import { formatCount } from "@/domain/money";
import { TextButton } from "@/shared/components/button";
import { ListGroup, SectionHeader } from "@/shared/components/list";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { HistoryRow, UndoableHistoryRow } from "./history-row";

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

export function ClaimHistory({ card, perk }: CardPerk): ReactElement {
  const { isEditable } = card;
  const wallet = useWallet("deferred");
  const claims = useMemo(() => listPerkHistory(wallet, perk.key), [wallet, perk.key]);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const visibleClaims = claims.slice(0, rowCount);
  if (claims.length === 0) {
    return (
      <Column gap={2} paddingVertical={5}>
        <Text role="heading" variant="heading">
          History
        </Text>
        <Text variant="caption">
          {isEditable && !perk.terms.isRetired
            ? "Your claims will show up here."
            : "Nothing was claimed."}
        </Text>
      </Column>
    );
  }
  return (
    <Column marginTop={-12}>
      <SectionHeader title="History">
        {isEditable && visibleClaims.some((claim) => !claim.undone) && (
          <Text variant="caption">Swipe or tap to undo</Text>
        )}
      </SectionHeader>
      <ListGroup>
        {visibleClaims.map((claim) =>
          isEditable && !claim.undone ? (
            <UndoableHistoryRow key={claim.id} card={card} perk={perk} claim={claim} />
          ) : (
            <HistoryRow key={claim.id} claim={claim} />
          ),
        )}
        {claims.length > rowCount && (
          <TextButton
            label={`Show earlier (${formatCount(claims.length - rowCount)})`}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </Column>
  );
}
