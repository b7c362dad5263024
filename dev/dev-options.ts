import { dateSchema } from "@/domain/schemas/primitives";
import * as z from "zod";

import { SCENARIO_NAMES } from "./samples/scenarios";
import { BILLING_BEHAVIORS } from "./stand-ins/fake-entitlements";
import { PERMISSION_OUTCOMES } from "./stand-ins/memory-reminder-scheduler";

export const STORAGE_FAULTS = ["unreadable", "unwritable", "slow"] as const;

/** Set from the developer menu on a phone and from the query string in the browser. */
export const devOptionsSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).optional(),
  today: dateSchema.optional(),
  billing: z.enum(BILLING_BEHAVIORS).optional(),
  permission: z.enum(PERMISSION_OUTCOMES).optional(),
  storage: z.enum(STORAGE_FAULTS).optional(),
  datePicker: z.literal("throwing").optional(),
  widgetDate: dateSchema.optional(),
});

export type DevOptions = z.output<typeof devOptionsSchema>;
