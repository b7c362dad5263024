import { addPartner } from "@/dev/samples/builders";
import { closeCard } from "@/domain/actions/cards";
import { addClaims, applyAction, createTestWallet } from "@/test/wallets";

import { pressButton, pressControl } from "../preview";
import { captureState } from "./capture";

const openInsights = (page) => pressControl(page, "tab", "Insights");

function createNewWallet(cards) {
  return createTestWallet({ cards, addedOn: "2027-09-02", settings: { entitlement: "premium" } });
}

async function scrollInsights(page, distance) {
  await page.getByRole("heading", { name: "Captured" }).hover();
  await page.mouse.wheel(0, distance);
}

function captureInsights(name, options, prepare) {
  captureState(name, options, async (page) => {
    await openInsights(page);
    await prepare?.(page);
  });
}

const oneMonthWallet = addClaims(
  createNewWallet([{ anniversaryMonth: 9 }, { nickname: "Old card" }]),
  {
    amount: 1000,
    claimedOn: "2027-09-10",
  },
);

captureInsights("insights", { scenario: "household", isDense: true });
captureInsights("insights-verdicts", { scenario: "household", isDense: true }, (page) =>
  scrollInsights(page, 560),
);
captureInsights("insights-month", { scenario: "household" }, (page) =>
  pressButton(page, /^June: /),
);
captureInsights("insights-long-text", { scenario: "long-text", isDense: true });
captureInsights("insights-long-verdicts", { scenario: "long-text", isDense: true }, (page) =>
  scrollInsights(page, 600),
);
captureInsights("insights-locked", { scenario: "free", isDense: true });
captureInsights("insights-no-cards", { wallet: createNewWallet([]) });
captureInsights("insights-no-claims", { wallet: createNewWallet([{ anniversaryMonth: 9 }]) });
captureInsights("insights-one-month", {
  wallet: applyAction(oneMonthWallet, closeCard, { userCardId: "card-2", today: "2027-09-12" }),
});
captureInsights("insights-empty-month", { wallet: oneMonthWallet }, (page) =>
  pressButton(page, /^June: /),
);
captureInsights("insights-person-no-cards", { wallet: addPartner(oneMonthWallet) }, (page) =>
  pressControl(page, "radio", "Sam"),
);
