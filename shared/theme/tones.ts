import { type ColorName } from "@/config/design-tokens";

export type Tone = "primary" | "success" | "warning" | "danger" | "neutral";

export const TONE_COLORS: Record<Tone, { readonly color: ColorName; readonly tint: ColorName }> = {
  primary: { color: "primary", tint: "primaryTint" },
  success: { color: "success", tint: "successTint" },
  warning: { color: "warning", tint: "warningTint" },
  danger: { color: "danger", tint: "dangerTint" },
  neutral: { color: "muted", tint: "track" },
};
