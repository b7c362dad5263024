import { toZonedTime } from "date-fns-tz/toZonedTime";

import { type Services } from "@/core/services/services";
import { toLocalDate } from "@/domain/dates";
import { type ActionContext } from "@/domain/wallet";

export function createActionContext({
  clock,
  createId,
}: Pick<Services, "clock" | "createId">): ActionContext {
  const now = clock.getNow();
  return {
    today: toLocalDate(toZonedTime(now, clock.getTimeZone())),
    now: now.toISOString(),
    createId,
  };
}
