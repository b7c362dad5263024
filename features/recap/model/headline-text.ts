import { addMonths, formatMonthName, type LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { type Recap } from "@/domain/recap";
import { formatQuantity } from "@/domain/text";

/** The headline is `prefix`, `highlight` and `suffix`, in that order. */
interface HeadlineText {
  readonly prefix: string;
  readonly highlight: string;
  readonly suffix: string;
  readonly detail: string;
}

/** Short enough for one line, so that logging a credit does not move the rows below it. */
function describeChange({ lastMonth, monthBefore, creditCount }: Recap): string {
  const credits = formatQuantity(creditCount, "credit");
  if (!monthBefore) {
    return `That came from ${credits}.`;
  }
  const change = lastMonth.captured - monthBefore.captured;
  const direction = change > 0 ? "more" : "less";
  const comparison =
    change === 0 ? "worth the same as" : `${formatMoney(Math.abs(change))} ${direction} than`;
  return `${credits}, ${comparison} ${formatMonthName(monthBefore.start)}.`;
}

export function describeRecap(recap: Recap, today: LocalDate): HeadlineText {
  const { lastMonth, monthBefore, wasTracked } = recap;
  const monthName = formatMonthName(lastMonth.start);
  if (lastMonth.captured > 0) {
    return {
      prefix: "You got ",
      highlight: formatMoney(lastMonth.captured),
      suffix: `\nback in ${monthName}.`,
      detail: describeChange(recap),
    };
  }
  if (!wasTracked) {
    return {
      prefix: "Your next recap\nis on ",
      highlight: `${formatMonthName(addMonths(today, 1))} 1`,
      suffix: ".",
      detail: `You weren’t tracking a card in ${monthName}.`,
    };
  }
  return {
    prefix: "Nothing logged\nin ",
    highlight: monthName,
    suffix: ".",
    detail: monthBefore?.captured
      ? `You got ${formatMoney(monthBefore.captured)} back in ${formatMonthName(monthBefore.start)}.`
      : `${formatMonthName(today)} is a fresh start.`,
  };
}
