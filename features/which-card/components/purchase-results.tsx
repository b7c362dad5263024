import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";

import { type CardReturn } from "@/domain/card-ranking";
import { TextButton } from "@/shared/components/button";
import { SectionHeader } from "@/shared/components/list";
import { Column, Row } from "@/shared/components/stack";
import { GroupedList } from "@/shared/layout/grouped-list";

import { BestPick } from "./best-pick";
import { PaymentReceipt } from "./payment-receipt";
import { PurchaseFields } from "./purchase-fields";
import { ResultRow } from "./result-row";
import { ReturnSheet } from "./return-sheet";
import { usePayment } from "../hooks/use-payment";
import { usePurchaseForm } from "../hooks/use-purchase-form";
import { useResults, type ResultItem } from "../hooks/use-results";

function RewardLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <Row columnGap={24} marginTop={8} flexWrap="wrap" justifyContent="center">
      <TextButton label="Edit point values" onPress={() => navigation.navigate("PointValues")} />
      <TextButton label="Track a bonus" onPress={() => navigation.navigate("SignupBonuses")} />
    </Row>
  );
}

/** The fields and their results in one list, so that all of it scrolls above the keyboard. */
export function PurchaseResults({ title }: { readonly title: ReactElement }): ReactElement {
  const form = usePurchaseForm();
  const { rows, highestTotalRow, elsewhereRow, sections } = useResults(form.purchase);
  const { paidRow, payWithCard } = usePayment(form.draft);
  const [openRow, setOpenRow] = useState<CardReturn>();
  const renderRow = useCallback(
    (item: ResultItem) => <ResultRow item={item} onOpenReturn={setOpenRow} />,
    [],
  );
  const [bestRow] = rows;
  return (
    <>
      <GroupedList
        header={
          <>
            {title}
            <Column paddingHorizontal="$gutter">
              <PurchaseFields form={form} />
              {paidRow ? (
                <PaymentReceipt row={paidRow} onDone={form.clearFields} />
              ) : (
                bestRow && (
                  <BestPick
                    highestTotalRow={highestTotalRow}
                    hasMerchant={form.purchase.merchantKey !== ""}
                    onOpenReturn={setOpenRow}
                    row={bestRow}
                    elsewhereRow={elsewhereRow}
                    onPay={payWithCard}
                  />
                )
              )}
            </Column>
          </>
        }
        sections={paidRow ? [] : sections}
        getItemKey={({ key }) => key}
        renderItem={renderRow}
        renderSectionHeader={(section) => (
          <SectionHeader title={section.title}>
            {section.action && <TextButton {...section.action} />}
          </SectionHeader>
        )}
        footer={!paidRow && <RewardLinks />}
      />
      {openRow && (
        <ReturnSheet row={openRow} onPay={payWithCard} onClose={() => setOpenRow(undefined)} />
      )}
    </>
  );
}
