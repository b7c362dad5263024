import { useWatch } from "react-hook-form";

import { useToday } from "@/core/store/hooks";
import { type LocalDate } from "@/domain/dates";
import { getRenewalDate } from "@/domain/fee-entry";

import { dayTextSchema } from "./card-form-schema";
import { type CardForm } from "./use-card-form";

/** Returns the start of the next fee year under the anniversary that is entered in the form. */
export function useRenewalDate({ control }: CardForm): LocalDate {
  const today = useToday();
  const [anniversaryMonth, dayText] = useWatch({
    control,
    name: ["details.anniversaryMonth", "details.anniversaryDay"],
  });
  const anniversaryDay = dayTextSchema.safeParse(dayText).data;
  return getRenewalDate({ anniversaryMonth, anniversaryDay }, today);
}
