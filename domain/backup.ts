import { applyDeviceSettings } from "./actions/settings";
import { sumBy } from "./collections";
import { type LocalDate } from "./dates";
import { LIMITS } from "./limits";
import { createFailure, type Failure, type Result } from "./result";
import { type CatalogCard } from "./schemas/catalog";
import { SCHEMA_VERSION, type Settings } from "./schemas/wallet";
import { formatList, formatQuantity } from "./text";
import { type Wallet } from "./wallet";
import {
  createDamageFailure,
  decodeWallet,
  encodeClaims,
  encodeSections,
  NOT_A_BACKUP,
} from "./wallet-document";

/** Recognises a backup without valid JSON or a valid version by one of its keys. */
const BACKUP_KEY_PATTERN = /"(persons|userCards|userCardId|perkStates|cardSnapshots)"\s*:/;

export function checkBackupSize(byteCount: number): Failure | undefined {
  return byteCount > LIMITS.backupBytes
    ? createFailure(
        "too-large",
        `This file is too large. A backup is at most ${LIMITS.backupBytes / 1024 ** 2} MB.`,
      )
    : undefined;
}

/** Parses the text of a backup file. `catalog` supplies any card that has no snapshot. */
export function parseBackup(text: string, catalog: readonly CatalogCard[]): Result<Wallet> {
  const sizeFailure = checkBackupSize(text.length);
  if (sizeFailure) {
    return sizeFailure;
  }
  // trim() also removes a byte-order mark, which JSON.parse refuses.
  const jsonText = text.trim();
  if (jsonText === "") {
    return createFailure("not-a-backup", "This file is empty. It may not have finished copying.");
  }
  let json: unknown;
  try {
    json = JSON.parse(jsonText);
  } catch {
    return BACKUP_KEY_PATTERN.test(text)
      ? createDamageFailure("it is cut short or was changed")
      : NOT_A_BACKUP;
  }
  const result = decodeWallet(json, catalog);
  return result === NOT_A_BACKUP && BACKUP_KEY_PATTERN.test(text)
    ? createDamageFailure("it has no valid “schemaVersion”")
    : result;
}

/** Returns the text of a backup file. `exportedAt` is an ISO 8601 instant. */
export function serializeBackup(wallet: Wallet, exportedAt: string): string {
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    ...encodeSections(wallet),
    claims: [...wallet.claimsByCardId.values()].flatMap(encodeClaims),
  });
}

/** Returns `backup` with this device's own settings and with no recap due this month. */
export function createRestoredWallet(
  backup: Wallet,
  deviceSettings: Settings,
  today: LocalDate,
): Wallet {
  const settings = { ...backup.settings, lastRecapMonth: today.slice(0, 7) };
  return applyDeviceSettings({ ...backup, settings }, deviceSettings);
}

/** Formats "3 cards and 20 claims", adding the people of a household. Undone claims do not count. */
export function describeWalletContents({ userCards, claimsByCardId, persons }: Wallet): string {
  const claimCount = sumBy(
    [...claimsByCardId.values()],
    (claims) => claims.filter((claim) => !claim.undone).length,
  );
  return formatList([
    formatQuantity(userCards.length, "card"),
    formatQuantity(claimCount, "claim"),
    ...(persons.length > 1 ? [`${persons.length} people`] : []),
  ]);
}
