import { type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useToday } from "@/core/store/hooks";
import { formatMoney, formatSignedMoney } from "@/domain/money";
import { getRenewalOutlook } from "@/domain/renewal-outlook";
import { type CardSummary } from "@/domain/wallet-summary";
import { VerdictBadge } from "@/shared/cards/verdict-badge";
import { Row, Surface } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { OutlookNotes } from "./outlook-notes";

interface FigureProps {
  readonly label: string;
  readonly children: ReactNode;
}

function Figure({ label, children }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="footnote">{label}</Text>
      {children}
    </View>
  );
}

export function FeeSummary({ summary }: { readonly summary: CardSummary }): ReactElement {
  const today = useToday();
  const outlook = summary.card.closedOn ? undefined : getRenewalOutlook(summary, today);
  return (
    <Surface>
      <Row flexWrap="wrap" alignItems="flex-start" gap={10} padding={12}>
        <Figure label="Annual fee">
          <Text variant="moneyMedium">{formatMoney(summary.fee)}</Text>
        </Figure>
        <Figure label="Net value">
          <Text variant="moneyMedium" color={summary.net < 0 ? "danger" : "success"}>
            {formatSignedMoney(summary.net)}
          </Text>
        </Figure>
        <Figure label="Verdict">
          <VerdictBadge summary={summary} isProvisional={outlook?.isVerdictProvisional} />
        </Figure>
      </Row>
      {outlook && <OutlookNotes summary={summary} outlook={outlook} />}
    </Surface>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, alignItems: "center", gap: 2 } });
