import { parse } from "papaparse";

import { PARTNER_ID } from "@/dev/samples/builders";
import { addClaims, applyAction, createPerk, createTestWallet } from "@/test/wallets";

import { closeCard } from "./actions/cards";
import { undoClaim } from "./actions/claims";
import { serializeClaimsCsv } from "./claims-csv";

const CATEGORY_LABELS = { dining: "Dining" };
const CLAIM = { claimId: "claim-1", amount: 650, claimedOn: "2027-04-05" };

function readFirstRow(wallet) {
  return parse(serializeClaimsCsv(wallet, CATEGORY_LABELS), { header: true }).data[0];
}

function readCardCell(nickname) {
  return readFirstRow(addClaims(createTestWallet({ cards: [{ nickname }] }), CLAIM)).Card;
}

it("writes a byte-order mark, a header and one row for each claim in order of date", () => {
  const wallet = addClaims(
    createTestWallet({
      perks: [createPerk({ amount: 200_000 })],
      cards: [{}, { ownerId: PARTNER_ID }],
      settings: { entitlement: "premium" },
    }),
    CLAIM,
    { userCardId: "card-2", amount: 125_000, claimedOn: "2027-03-31" },
  );
  expect(serializeClaimsCsv(wallet, CATEGORY_LABELS).split("\r\n")).toEqual([
    "\uFEFFDate,Owner,Card,Credit,Category,Amount,Undone",
    "2027-03-31,Sam,Test Card,Dining credit,Dining,1250.00,No",
    "2027-04-05,You,Test Card,Dining credit,Dining,6.50,No",
  ]);
});

it("marks an undone claim", () => {
  const wallet = applyAction(addClaims(createTestWallet(), CLAIM), undoClaim, {
    userCardId: "card-1",
    claimId: "claim-1",
  });
  expect(readFirstRow(wallet).Undone).toBe("Yes");
});

it("includes the claims of a closed card", () => {
  const wallet = applyAction(addClaims(createTestWallet(), CLAIM), closeCard, {
    userCardId: "card-1",
    today: "2027-04-10",
  });
  expect(readFirstRow(wallet).Amount).toBe("6.50");
});

it.each(["=1+1", "+Plus", "-Backup", "@home", "=1+1\nsecond line", "0042", "5/24", "2%"])(
  "keeps the nickname %j as text",
  (nickname) => {
    expect(readCardCell(nickname)).toBe(`'${nickname}`);
  },
);

it.each(["Café ✈", 'Dining, "gold"', "5% groceries"])(
  "writes the nickname %j unchanged",
  (nickname) => {
    expect(readCardCell(nickname)).toBe(nickname);
  },
);
