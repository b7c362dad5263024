import { type IconName } from "./icon";

/** One choice of a segmented control, option list or select field. */
export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconName;
}
