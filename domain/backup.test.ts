import { CATALOG } from "@/catalog/catalog";
import { unwrapResult } from "@/dev/samples/builders";
import minimalBackup from "@/test/fixtures/backup-v1-minimal.json";
import backup from "@/test/fixtures/backup-v1.json";
import { createPerk, createProduct, createTestWallet } from "@/test/wallets";

import {
  checkBackupSize,
  createRestoredWallet,
  describeWalletContents,
  parseBackup,
} from "./backup";
import { LIMITS } from "./limits";

const BACKUP_TEXT = JSON.stringify(backup);

function parseWallet(text) {
  return unwrapResult(parseBackup(text, CATALOG));
}

/** Returns the text of a copy of `source` after `edit` has mutated it. */
function editBackup(edit, source = backup) {
  const copy = JSON.parse(JSON.stringify(source));
  edit(copy);
  return JSON.stringify(copy);
}

/** Returns the text of the backup with `transform` applied to the entries of each record. */
function transformRecords(transform) {
  return JSON.stringify(backup, (key, value) =>
    value && typeof value === "object" && !Array.isArray(value) && key !== "monthAmounts"
      ? Object.fromEntries(transform(Object.entries(value)))
      : value,
  );
}

function repeatRecord(record, count) {
  return Array.from({ length: count }, (_, index) => ({ ...record, id: `copy-${index}` }));
}

describe("a re-saved backup", () => {
  it.each([
    ["a byte-order mark", `\uFEFF${BACKUP_TEXT}`],
    ["CRLF line endings", `${JSON.stringify(backup, null, 2)}\n`.replaceAll("\n", "\r\n")],
    ["tab indentation", JSON.stringify(backup, null, "\t")],
    ["reordered keys", transformRecords((entries) => entries.reverse())],
    ["unknown keys", transformRecords((entries) => [...entries, ["comment", "checked"]])],
  ])("gives the same wallet with %s", (_name, text) => {
    expect(parseWallet(text)).toEqual(parseWallet(BACKUP_TEXT));
  });
});

describe("a backup without optional fields", () => {
  it("takes its card from the catalogue", () => {
    const { cardSnapshots } = parseWallet(JSON.stringify(minimalBackup));
    expect(cardSnapshots).toEqual(CATALOG.filter(({ id }) => id === "amex-gold"));
  });

  it.each([
    ["its local date", "2027-04-06T02:00:00.000Z", "2027-04-05"],
    ["the end of its period if entered later", "2027-05-02T20:00:00.000Z", "2027-04-30"],
    ["the start of its period if entered earlier", "2027-04-01T02:00:00.000Z", "2027-04-01"],
  ])("dates a claim on %s", (_name, claimedAt, expectedDate) => {
    const text = editBackup(({ claims }) => (claims[0].claimedAt = claimedAt), minimalBackup);
    expect(parseWallet(text).claimsByCardId.get("card-1")[0].claimedOn).toBe(expectedDate);
  });

  it("keeps the date of a claim that was entered before the anniversary was set", () => {
    const product = createProduct({
      perks: [createPerk({ period: "annual", resetBasis: "anniversary" })],
    });
    const text = editBackup((json) => {
      json.userCards = [{ ...json.userCards[0], catalogCardId: product.id, anniversaryMonth: 3 }];
      json.perkStates = [];
      json.claims = [
        {
          ...json.claims[0],
          perkId: "dining",
          claimedAt: "2027-04-05T19:00:00.000Z",
          periodStart: "2027-01-01",
        },
      ];
    }, minimalBackup);
    const wallet = unwrapResult(parseBackup(text, [product]));
    expect(wallet.claimsByCardId.get("card-1")[0].claimedOn).toBe("2027-04-05");
  });
});

describe("a file that is not a backup", () => {
  it.each([
    ["a spreadsheet", "Date,Owner,Card\r\n2027-04-05,You,Gold"],
    ["a document", "%PDF-1.7"],
    ["other JSON", '{"name":"shopping list"}'],
    ["a JSON list", "[]"],
    ["JSON null", "null"],
  ])("is refused when it is %s", (_name, text) => {
    expect(parseBackup(text, CATALOG).error.message).toBe("This file isn’t an Earnback backup.");
  });

  it("is refused as empty when it has no content", () => {
    expect(parseBackup("\n", CATALOG).error.message).toMatch(/^This file is empty/);
  });
});

describe("a damaged backup", () => {
  it.each([100, BACKUP_TEXT.length - 1])("is refused when cut to %i characters", (length) => {
    expect(parseBackup(BACKUP_TEXT.slice(0, length), CATALOG).error).toEqual({
      code: "damaged-data",
      message: "This backup is damaged: it is cut short or was changed.",
    });
  });

  it.each([
    ["it has no valid “schemaVersion”", (json) => (json.schemaVersion = "1")],
    ["its claims can’t be read", (json) => delete json.claims],
    ["its settings can’t be read", ({ settings }) => (settings.defaultReminderDays = 0)],
    ["entry 2 of its claims has no valid “amount”", ({ claims }) => (claims[1].amount = 4.005)],
    ["entry 1 of its claims has no valid “amount”", ({ claims }) => (claims[0].amount = -6)],
    [
      "entry 1 of its claims has no valid “claimedOn”",
      ({ claims }) => (claims[0].claimedOn = "2027-02-30"),
    ],
    [
      "entry 1 of its card descriptions has no valid “period”",
      ({ cardSnapshots }) => (cardSnapshots[0].perks[0].period = "Monthly"),
    ],
    ["a claim belongs to a card that is missing", ({ claims }) => (claims[0].userCardId = "x")],
    ["a claim belongs to a credit that is missing", ({ claims }) => (claims[0].perkId = "x")],
    [
      "a credit setting belongs to a card that is missing",
      ({ perkStates }) => (perkStates[0].userCardId = "x"),
    ],
    [
      "a sign-up bonus belongs to a card that is missing",
      ({ signupBonuses }) => (signupBonuses[0].userCardId = "x"),
    ],
    ["a card belongs to a person who is missing", ({ persons }) => persons.pop()],
    ["the card “custom-union” is unknown", ({ cardSnapshots }) => cardSnapshots.pop()],
    ["it must have exactly one main cardholder", ({ persons }) => (persons[1].isPrimary = true)],
    ["the same person appears twice", ({ persons }) => persons.push(persons[1])],
    ["the same card appears twice", ({ userCards }) => userCards.push(userCards[0])],
    ["the same claim appears twice", ({ claims }) => claims.push(claims[0])],
    [
      "the same credit appears twice",
      ({ userCards }) => (userCards[0].customPerks[0].id = "dining"),
    ],
  ])("is refused with the cause: %s", (cause, edit) => {
    expect(parseBackup(editBackup(edit), CATALOG).error).toEqual({
      code: "damaged-data",
      message: `This backup is damaged: ${cause}.`,
    });
  });
});

describe("a backup from a newer version", () => {
  it("asks for an update, whatever its shape", () => {
    expect(parseBackup('{"schemaVersion":2,"wallet":{}}', CATALOG).error).toEqual({
      code: "newer-version",
      message: "This backup is from a newer version of Earnback. Update the app, then try again.",
    });
  });
});

describe("a backup past a limit", () => {
  it.each([
    ["200 cards", (json) => (json.userCards = repeatRecord(json.userCards[0], 201))],
    ["20 people", (json) => (json.persons = repeatRecord(json.persons[0], 21))],
    [
      "500 credits of your own",
      ({ userCards: [card] }) => (card.customPerks = repeatRecord(card.customPerks[0], 500)),
    ],
    ["5,000 claims on one card", (json) => (json.claims = repeatRecord(json.claims[0], 5_001))],
    ["60,000 claims", (json) => (json.claims = repeatRecord(json.claims[0], 60_001))],
  ])("is refused with more than %s", (limit, edit) => {
    expect(parseBackup(editBackup(edit), CATALOG).error).toEqual({
      code: "too-large",
      message: `This backup is too large: it has more than ${limit}.`,
    });
  });

  it("is refused one byte past 30 MB", () => {
    expect(checkBackupSize(LIMITS.backupBytes)).toBeUndefined();
    expect(checkBackupSize(LIMITS.backupBytes + 1).error.message).toMatch(/at most 30 MB/);
  });
});

describe("createRestoredWallet", () => {
  it("takes the plan and permission from the device, and the recap month from today", () => {
    const { settings } = createTestWallet({ settings: { notificationsGranted: false } });
    expect(createRestoredWallet(parseWallet(BACKUP_TEXT), settings, "2027-09-24").settings).toEqual(
      {
        ...backup.settings,
        entitlement: "free",
        notificationsGranted: false,
        lastRecapMonth: "2027-09",
      },
    );
  });
});

describe("describeWalletContents", () => {
  it("counts cards, claims that are not undone, and people", () => {
    expect(describeWalletContents(parseWallet(BACKUP_TEXT))).toBe("2 cards, 9 claims and 2 people");
  });

  it("leaves out people when there is one", () => {
    expect(describeWalletContents(createTestWallet())).toBe("1 card and 0 claims");
  });
});
