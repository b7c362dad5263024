/** Size limits, enforced on entry and on import so that every stored wallet can be exported. */
export const LIMITS = {
  cardCount: 200,
  personCount: 20,
  customPerkCount: 500,
  claimCountPerCard: 5_000,
  claimCount: 60_000,
  amountCents: 100_000_000,
  nameLength: 60,
  backupBytes: 30 * 1024 * 1024,
  reminderDays: 30,
  points: 10_000_000,
  centsPerPoint: 100,
  earnRate: 100,
} as const;

export const FREE_CARD_COUNT = 3;
export const FREE_REMINDER_DAYS = 3;
