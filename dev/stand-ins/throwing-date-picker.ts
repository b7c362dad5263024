/** Throws during render, so that opening a date field leads to the crash screen. */
export function ThrowingDatePicker(): never {
  throw new Error("Simulated render failure in DatePicker");
}
