import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { CATALOG, POPULAR_CARD_IDS } from "@/catalog/catalog";
import { getProductName } from "@/domain/held-cards";
import { CardIllustration } from "@/shared/cards/card-illustration";
import { Button } from "@/shared/components/button";
import { Chip } from "@/shared/components/chip";
import { EmptyState } from "@/shared/components/empty-state";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Screen, ScreenScroll } from "@/shared/layout/screen";
import { RemindersOffBanner } from "@/shared/reminders/reminders-off-banner";

import { WalletTitle } from "./wallet-title";

const POPULAR_CARDS = CATALOG.filter(({ id }) => POPULAR_CARD_IDS.includes(id));

export function EmptyWallet(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <WalletTitle />
      <ScreenScroll>
        <RemindersOffBanner />
        <Column flexGrow={1} justifyContent="center">
          <CardIllustration />
          <EmptyState
            title="See what your cards owe you"
            description="Add a card and every credit it comes with shows up here. No card number needed."
          >
            <Button
              icon="plus"
              label="Add your first card"
              onPress={() => navigation.navigate("AddCard")}
            />
          </EmptyState>
          <Text variant="overline" textAlign="center" marginBottom={6}>
            Popular
          </Text>
          <Row
            columnGap={8}
            rowGap={2}
            maxWidth={320}
            alignSelf="center"
            flexWrap="wrap"
            justifyContent="center"
          >
            {POPULAR_CARDS.map((product) => (
              <Chip
                key={product.id}
                role="button"
                label={getProductName(product)}
                onPress={() => navigation.navigate("CardSetup", { catalogCardId: product.id })}
              />
            ))}
          </Row>
        </Column>
      </ScreenScroll>
    </Screen>
  );
}
