import { PARTNER_ID } from "@/dev/samples/builders";
import { createTestWallet } from "@/test/wallets";

import { listHeldCards } from "./held-cards";

it.each([
  ["a nickname", [{}, { nickname: "Work" }], ["Test Card", "Work"]],
  ["the owner", [{}, { ownerId: PARTNER_ID }], ["Test Card", "Sam’s Test Card"]],
  [
    "the last digits",
    [{ lastDigits: "01005" }, { lastDigits: "2004" }],
    ["Test Card ··01005", "Test Card ··2004"],
  ],
  ["an ordinal", [{}, {}], ["Test Card (1)", "Test Card (2)"]],
])("distinguishes two cards of one product by %s", (_description, cards, expected) => {
  expect(listHeldCards(createTestWallet({ cards })).map(({ label }) => label)).toEqual(expected);
});

it("omits the digits of a card whose name is unique", () => {
  expect(listHeldCards(createTestWallet({ cards: [{ lastDigits: "1005" }] }))[0].label).toBe(
    "Test Card",
  );
});
