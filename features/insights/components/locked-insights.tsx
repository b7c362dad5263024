import { type ReactElement } from "react";

import { useWallet } from "@/core/store/hooks";
import { listOpenCards } from "@/domain/held-cards";
import { CardThumbnail } from "@/shared/cards/card-face";
import { Badge } from "@/shared/components/badge";
import { Button } from "@/shared/components/button";
import { ListGroup, ListRow, SectionHeader } from "@/shared/components/list";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { HeroBackground } from "@/shared/layout/hero-background";
import { ScreenScroll } from "@/shared/layout/screen";
import { PremiumBadge } from "@/shared/premium/premium-badge";
import { useRequirePremium } from "@/shared/premium/premium-gate";
import { HeroTheme } from "@/shared/theme/hero-theme";

import { ChartBar } from "./chart-bar";
import { InsightPanel } from "./insight-panel";
import { MetricRow, MetricTile } from "./metric-tile";
import { getBarShape } from "../model/chart-geometry";

const EXAMPLE_BAR_PERCENTS = [34, 52, 78, 46, 66, 100];
const PREVIEW_CARD_COUNT = 3;

function UnlockOffer(): ReactElement {
  const requirePremium = useRequirePremium();
  return (
    <HeroTheme>
      <Column borderRadius="$face" overflow="hidden">
        <HeroBackground />
        <Column gap={6} padding={18}>
          <Row marginBottom={4}>
            <PremiumBadge />
          </Row>
          <Text role="heading" variant="title">
            See which cards earn&nbsp;their&nbsp;fee
          </Text>
          <Text color="muted" marginBottom={10}>
            Your net after fees, six months of captured value, and every card’s verdict side by
            side.
          </Text>
          <Button label="Unlock Insights" onPress={() => requirePremium({ feature: "insights" })} />
        </Column>
      </Column>
    </HeroTheme>
  );
}

/** Has no amounts or month names, so that it cannot be read as the user's own history. */
function ExampleChart(): ReactElement {
  return (
    <InsightPanel
      title="Captured"
      trailing={<Badge tone="neutral" label="Example, not your data" />}
    >
      <Row marginHorizontal={-8}>
        {EXAMPLE_BAR_PERCENTS.map((percent) => (
          <Column key={percent} flex={1}>
            <ChartBar shape={getBarShape(percent, 100)} color="chartBar" />
          </Column>
        ))}
      </Row>
    </InsightPanel>
  );
}

/** The layout of Insights for the free plan. It calculates no figure. */
export function LockedInsights(): ReactElement {
  const cards = listOpenCards(useWallet()).slice(0, PREVIEW_CARD_COUNT);
  return (
    <ScreenScroll contentContainerStyle={{ gap: 8 }}>
      <UnlockOffer />
      <MetricRow>
        {["Net after fees", "Still unclaimed"].map((label) => (
          <MetricTile
            key={label}
            label={label}
            value="$•••"
            spokenValue="locked"
            color="muted"
            caption="With Premium"
          />
        ))}
      </MetricRow>
      <ExampleChart />
      {cards.length > 0 && (
        <Column marginTop={-8}>
          <SectionHeader title="Keep or cancel" />
          <ListGroup>
            {cards.map((card) => (
              <ListRow
                key={card.id}
                leading={<CardThumbnail faceColor={card.product.faceColor} />}
                title={card.label}
                trailing={<Badge tone="neutral" icon="lock-outline" label="Locked" />}
              />
            ))}
          </ListGroup>
        </Column>
      )}
    </ScreenScroll>
  );
}
