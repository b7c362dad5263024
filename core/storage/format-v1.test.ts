import * as z from "zod";

import { CATALOG } from "@/catalog/catalog";
import { unwrapResult } from "@/dev/samples/builders";
import { createMemoryStorage } from "@/dev/stand-ins/memory-storage";
import { parseBackup, serializeBackup } from "@/domain/backup";
import { walletDocumentSchema } from "@/domain/schemas/wallet";
import { summarizeWallet } from "@/domain/wallet-summary";
import historyBackup from "@/test/fixtures/backup-v1-history.json";
import minimalBackup from "@/test/fixtures/backup-v1-minimal.json";
import backup from "@/test/fixtures/backup-v1.json";
import storedValues from "@/test/fixtures/storage-v1.json";
import { listMissedDeadlines } from "@/test/queries";
import { reopenWallet, storeWallet } from "@/test/stored-wallets";

const TODAY = "2027-04-20";

function openBackup(json) {
  return unwrapResult(parseBackup(JSON.stringify(json), CATALOG));
}

function openStoredWallet() {
  const entries = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  return reopenWallet(createMemoryStorage(entries));
}

/** Lists the entries of `json` at every depth. */
function listEntries(json) {
  return json && typeof json === "object"
    ? Object.entries(json).flatMap((entry) => [entry, ...listEntries(entry[1])])
    : [];
}

describe.each([
  ["a backup", () => openBackup(backup)],
  ["a stored wallet", openStoredWallet],
])("%s of format version 1", (_name, openWallet) => {
  it("opens with its totals", async () => {
    expect(summarizeWallet(await openWallet(), TODAY).totals).toEqual({
      month: { claimed: 46_895, remaining: 605 },
      quarter: { claimed: 46_895, remaining: 7_605 },
      year: { claimed: 81_690, remaining: 44_105 },
    });
  });

  it("opens with the fee year of each card", async () => {
    expect(summarizeWallet(await openWallet(), TODAY).cards).toMatchObject([
      { id: "card-1", fee: 45_000, captured: 48_895, net: 3_895, verdict: "keep" },
      { id: "card-2", fee: 6_000, captured: 4_500, net: -1_500, verdict: "borderline" },
    ]);
  });

  it("keeps every field through a save and an export", async () => {
    const wallet = await reopenWallet(await storeWallet(await openWallet()));
    expect(JSON.parse(serializeBackup(wallet, backup.exportedAt))).toEqual(backup);
  });
});

it("opens a version 1 backup that has only the required fields", () => {
  expect(summarizeWallet(openBackup(minimalBackup), TODAY).cards).toMatchObject([
    { fee: 32_500, captured: 600, net: -31_900 },
  ]);
});

it("opens a version 1 backup with the past terms and ignored spans of a perk", () => {
  expect(listMissedDeadlines(openBackup(historyBackup), TODAY)).toEqual(["2027-01-31"]);
});

it("has fixtures that use every field name of the format", () => {
  const usedNames = new Set(listEntries([backup, historyBackup]).map(([key]) => key));
  const fieldNames = listEntries(z.toJSONSchema(walletDocumentSchema, { io: "input" }))
    .filter(([key]) => key === "properties")
    .flatMap(([, properties]) => Object.keys(properties));
  expect(fieldNames).toContain("closedSpans");
  expect(fieldNames.filter((name) => !usedNames.has(name))).toEqual([]);
});
