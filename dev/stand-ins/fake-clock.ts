import { systemClock } from "@/core/native/system-clock";
import { type Clock } from "@/core/services/clock";
import { type LocalDate } from "@/domain/dates";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";

interface FakeClock extends Clock {
  /** Moves the clock to `time` on `date`, from where it keeps running. */
  setDate(date: LocalDate, time?: string): void;
  setTimeZone(timeZone: string): void;
}

export function createFakeClock(initialDate: LocalDate): FakeClock {
  let timeZone = systemClock.getTimeZone();
  let offsetMs = 0;

  function setDate(date: LocalDate, time = "12:00"): void {
    offsetMs = fromZonedTime(`${date}T${time}`, timeZone).getTime() - Date.now();
  }

  setDate(initialDate);
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => timeZone,
    setDate,
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}
