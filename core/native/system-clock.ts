import { type Clock } from "@/core/services/clock";

export const systemClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
