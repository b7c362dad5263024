import { useState, type ReactElement } from "react";

import { isPerkTracked, needsEnrollment } from "@/domain/held-cards";
import { type CardSummary } from "@/domain/wallet-summary";
import { BonusSection } from "@/shared/bonuses/bonus-section";
import { BenefitsSection } from "@/shared/cards/benefits-section";
import { Column } from "@/shared/components/stack";
import { EarnRatesSection } from "@/shared/earn-rates/earn-rates-section";
import { GroupedList } from "@/shared/layout/grouped-list";

import { ActivePerkRow } from "./active-perk-row";
import { CapturedFace } from "./captured-face";
import { CatchUpOffer } from "./catch-up-offer";
import { EnrollmentRow } from "./enrollment-row";
import { FeeSummary } from "./fee-summary";
import { InactivePerkRow } from "./inactive-perk-row";
import { PerkSectionHeader } from "./perk-section-header";
import { StatusBanner } from "./status-banner";
import { usePerkSections } from "../hooks/use-perk-sections";
import { type GroupedPerk } from "../model/perk-groups";

interface CardDetailListProps {
  readonly summary: CardSummary;
  readonly onAddCredit: () => void;
}

export function CardDetailList({ summary, onAddCredit }: CardDetailListProps): ReactElement {
  const { card, perks } = summary;
  const sections = usePerkSections(perks);
  // These perks keep their switch after it is turned on, so that an accidental tap can be reversed.
  const [initiallyUnenrolledIds] = useState(
    () => new Set(perks.filter(({ perk }) => needsEnrollment(perk)).map(({ id }) => id)),
  );

  function renderPerk(item: GroupedPerk): ReactElement {
    const { id, perk, period } = item;
    if (!period || !isPerkTracked(card, perk)) {
      return <InactivePerkRow summary={summary} item={item} />;
    }
    return (
      <>
        <ActivePerkRow period={period} />
        {(needsEnrollment(perk) || (perk.state.enrolled && initiallyUnenrolledIds.has(id))) && (
          <EnrollmentRow card={card} perk={perk} />
        )}
      </>
    );
  }

  return (
    <GroupedList
      header={
        <Column gap={12} paddingHorizontal="$gutter">
          {!card.isEditable && <StatusBanner card={card} />}
          <CapturedFace summary={summary} />
          <FeeSummary summary={summary} />
          {card.isEditable && <CatchUpOffer summary={summary} />}
        </Column>
      }
      sections={sections}
      getItemKey={({ id }) => id}
      renderItem={renderPerk}
      renderSectionHeader={(section) => (
        <PerkSectionHeader
          section={section}
          onAddCredit={card.isEditable ? onAddCredit : undefined}
        />
      )}
      footer={
        <>
          <BonusSection card={card} />
          <EarnRatesSection card={card} />
          <BenefitsSection product={card.product} />
        </>
      }
    />
  );
}
