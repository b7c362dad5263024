import { sumBy } from "./collections";
import { LIMITS } from "./limits";
import { createFailure, type Failure, type Result } from "./result";
import { type CatalogCard } from "./schemas/catalog";
import { formatList, formatQuantity } from "./text";
import { type Wallet } from "./wallet";
import { createDamageFailure, decodeWallet, encodeWallet, NOT_A_BACKUP } from "./wallet-document";

/** Recognises a backup that is no longer valid JSON by one of its top-level keys. */
const BACKUP_KEY_PATTERN = /"(schemaVersion|exportedAt|userCards|cardSnapshots|claims)"\s*:/;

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
  let json: unknown;
  try {
    // trim() also removes a byte-order mark, which JSON.parse refuses.
    json = JSON.parse(text.trim());
  } catch {
    return BACKUP_KEY_PATTERN.test(text)
      ? createDamageFailure("it is cut short or was changed")
      : NOT_A_BACKUP;
  }
  return decodeWallet(json, catalog);
}

/** Returns the text of a backup file. `exportedAt` is an ISO 8601 instant. */
export function serializeBackup(wallet: Wallet, exportedAt: string): string {
  const { schemaVersion, ...records } = encodeWallet(wallet);
  return JSON.stringify({ schemaVersion, exportedAt, ...records });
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
