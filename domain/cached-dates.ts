export { addDays as addDaysCached, formatMonthDay, getZonedInstant } from "./dates";
