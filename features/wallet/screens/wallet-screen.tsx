import { useState, type ReactElement } from "react";

import { formatMoney } from "@/domain/money";
import { type CardSummary } from "@/domain/wallet-summary";
import { SectionHeader } from "@/shared/components/list";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { GroupedList } from "@/shared/layout/grouped-list";

import { CardRow } from "../components/card-row";
import { EmptyWallet } from "../components/empty-wallet";
import { ExpiringCredits } from "../components/expiring-credits";
import { WalletBanners } from "../components/wallet-banners";
import { StatusBarBackdrop, WalletHeader } from "../components/wallet-header";
import { useWalletScreen } from "../hooks/use-wallet-screen";

function renderCardRow(summary: CardSummary): ReactElement {
  return <CardRow summary={summary} />;
}

export function WalletScreen(): ReactElement {
  const { currentPeriods, sections } = useWalletScreen();
  const [headerHeight, setHeaderHeight] = useState(0);
  if (sections.length === 0) {
    return <EmptyWallet />;
  }
  return (
    <Column flex={1}>
      <GroupedList
        header={
          <>
            <WalletHeader onHeightChange={setHeaderHeight} />
            <Column paddingHorizontal="$gutter">
              <WalletBanners />
              <ExpiringCredits periods={currentPeriods} />
            </Column>
          </>
        }
        sections={sections}
        getItemKey={({ id }) => id}
        renderItem={renderCardRow}
        renderSectionHeader={({ title, totalFee }) => (
          <SectionHeader title={title}>
            {totalFee > 0 && <Text variant="caption">{formatMoney(totalFee)} in fees</Text>}
          </SectionHeader>
        )}
      />
      <StatusBarBackdrop headerHeight={headerHeight} />
    </Column>
  );
}
