import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";
import { View } from "react-native";

import { useToday } from "@/core/store/hooks";
import { formatShortDate } from "@/domain/dates";
import { type HeldCard } from "@/domain/held-cards";
import { formatMoney } from "@/domain/money";
import { getFeeYear } from "@/domain/periods";
import { Button } from "@/shared/components/button";
import { EmptyState } from "@/shared/components/empty-state";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { FormScroll } from "@/shared/forms/form-scroll";
import { ScreenFooter, ScreenScroll } from "@/shared/layout/screen";

import { PeriodPicker } from "./period-picker";
import { useCatchUpForm } from "../hooks/use-catch-up-form";
import { sumUses, type PerkUse } from "../model/catch-up-form";

function RunningTotal({ uses }: { readonly uses: readonly PerkUse[] }): ReactElement {
  const total = formatMoney(sumUses(uses));
  const isValueMissing = uses.some(({ amount }) => amount === 0);
  const caption = isValueMissing ? "Award needs a value" : `${uses.length} selected`;
  return (
    <View accessible role="status" aria-label={`Total ${total}, ${caption}`}>
      <Text variant="moneyLarge">{total}</Text>
      <Text variant="caption" color={isValueMissing ? "warning" : "muted"}>
        {caption}
      </Text>
    </View>
  );
}

export function CatchUpForm({ card }: { readonly card: HeldCard }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { control, perks, uses, submitForm } = useCatchUpForm(card);
  if (perks.length === 0) {
    return (
      <ScreenScroll>
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title="You’re caught up"
          description={`${card.label} has no earlier credits to add for this fee year.`}
        >
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      </ScreenScroll>
    );
  }
  return (
    <>
      <FormScroll control={control} gap={12}>
        <Column gap={4} marginBottom={4}>
          <Text role="heading" variant="title">
            What have you already used?
          </Text>
          <Text color="muted">
            Pick the {card.label} credits you used in full since its fee year began on{" "}
            {formatShortDate(getFeeYear(card, today).start, today)}.
          </Text>
        </Column>
        {perks.map((item, index) => (
          <PeriodPicker key={item.perk.terms.id} {...item} control={control} index={index} />
        ))}
      </FormScroll>
      <ScreenFooter>
        <Row gap={12} flexWrap="wrap" justifyContent="space-between">
          <RunningTotal uses={uses} />
          <Button label="Log credits" isDisabled={uses.length === 0} onPress={submitForm} />
        </Row>
      </ScreenFooter>
    </>
  );
}
