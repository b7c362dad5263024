import { type ReactElement } from "react";

import { useIsPremium, useWallet } from "@/core/store/hooks";
import { listOwnedCards } from "@/domain/held-cards";
import { Banner } from "@/shared/components/banner";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { ListGroup } from "@/shared/components/list";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { StackHeader } from "@/shared/layout/headers";
import { Screen, ScreenFooter, ScreenScroll } from "@/shared/layout/screen";
import { useRequirePremium } from "@/shared/premium/premium-gate";

import { MoveCardsSheet } from "../components/move-cards-sheet";
import { NameSheet } from "../components/name-sheet";
import { PersonRow } from "../components/person-row";
import { useHousehold } from "../hooks/use-household";

export function HouseholdScreen(): ReactElement {
  const wallet = useWallet();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const { sheet, closeSheet, startAdding, startRenaming, startDeleting, moveCards } =
    useHousehold();
  const hasMembers = wallet.persons.length > 1;
  return (
    <Screen>
      <StackHeader title="Household" />
      <ScreenScroll>
        {hasMembers && !isPremium && (
          <Banner
            tone="primary"
            icon="lock-outline"
            title="Household needs Premium"
            description="Other people’s cards are read-only. They still count in your totals."
            onPress={() => requirePremium({ feature: "household" })}
          />
        )}
        <ListGroup>
          {wallet.persons.map((person) => (
            <PersonRow
              key={person.id}
              person={person}
              cards={listOwnedCards(wallet, person.id)}
              onRename={() => startRenaming(person)}
              onDelete={() => startDeleting(person)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" marginHorizontal={4}>
          Tap a name to change it.
          {hasMembers && " You pick the cardholder when you add or edit a card."}
        </Text>
        {!hasMembers && (
          <Column flexGrow={1} justifyContent="center">
            <EmptyState
              icon="account-multiple-outline"
              title="Track a partner’s cards"
              description={`${isPremium ? "Their" : "With Premium, their"} credits sit beside yours, with the same totals and reminders.`}
            />
          </Column>
        )}
      </ScreenScroll>
      <ScreenFooter>
        <Button
          icon={isPremium ? "plus" : "star-four-points"}
          label="Add a person"
          onPress={startAdding}
        />
      </ScreenFooter>
      {sheet?.type === "name" && <NameSheet person={sheet.person} onClose={closeSheet} />}
      {sheet?.type === "move-cards" && (
        <MoveCardsSheet
          person={sheet.person}
          onMove={(newOwnerId) => moveCards(sheet.person, newOwnerId)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
