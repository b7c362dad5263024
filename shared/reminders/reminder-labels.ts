import { formatQuantity } from "@/domain/text";

/** Formats a reminder offset as "3 days before". */
export function formatLeadTime(dayCount: number): string {
  return `${formatQuantity(dayCount, "day")} before`;
}
