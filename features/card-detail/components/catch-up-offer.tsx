import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { useDispatch, useToday } from "@/core/store/hooks";
import { completeCatchUp } from "@/domain/actions/claims";
import { listCatchUpPeriods } from "@/domain/catch-up";
import { formatShortDate } from "@/domain/dates";
import { type CardSummary } from "@/domain/wallet-summary";
import { TextButton } from "@/shared/components/button";
import { Chip } from "@/shared/components/chip";
import { IconTile } from "@/shared/components/icon";
import { Column, Row, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { reportResult } from "@/shared/feedback/toast-store";

export function CatchUpOffer({ summary }: { readonly summary: CardSummary }): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const today = useToday();
  const { card, feeYear, id: userCardId } = summary;
  if (card.isCatchUpDone || listCatchUpPeriods(card, today).length === 0) {
    return null;
  }
  const dismissOffer = (): void => {
    reportResult(
      dispatch(completeCatchUp, { userCardId, uses: [] }),
      "You can still catch up from this card’s options",
    );
  };
  return (
    <Surface flexDirection="row" gap={12} padding={14} paddingBottom={10}>
      <IconTile name="calendar-check-outline" />
      <Column flex={1}>
        <Text variant="label">Used credits since {formatShortDate(feeYear.start, today)}?</Text>
        <Text variant="caption">Add them so this card gets a fair verdict.</Text>
        <Row columnGap={18} marginTop={6} flexWrap="wrap">
          <Chip
            role="button"
            isSelected
            label="Catch up"
            onPress={() => navigation.navigate("CatchUp", { userCardId })}
          />
          <TextButton label="No thanks" color="muted" onPress={dismissOffer} />
        </Row>
      </Column>
    </Surface>
  );
}
