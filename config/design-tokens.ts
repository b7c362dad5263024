import { type FaceColor, type PerkCategory } from "@/domain/schemas/catalog";

export const LIGHT_COLORS = {
  background: "#F3F7FA",
  surface: "#FFFFFF",
  track: "#E6EDF3",
  /** The selection on a track. */
  raised: "#FFFFFF",
  text: "#0B1826",
  muted: "#566880",
  border: "#D9E3EC",
  primary: "#06749A",
  primaryTint: "#DCF1F8",
  onPrimary: "#FFFFFF",
  /** Fill of a screen's main button. */
  action: "#06749A",
  success: "#067553",
  successTint: "#DBF2E8",
  warning: "#8F5A0B",
  warningTint: "#FCEFD6",
  danger: "#B53845",
  dangerTint: "#FBE4E6",
  bonus: "#8273EE",
  chartBar: "#A8CEDC",
  backdrop: "rgba(6,16,26,0.55)",
  toast: "#0B1826",
  heroStart: "#0F6070",
  heroEnd: "#092B35",
};

type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: "#060A11",
  surface: "#111A28",
  track: "#1A2638",
  raised: "#2B3C56",
  text: "#F0F5FC",
  muted: "#98A8C0",
  border: "rgba(255,255,255,0.1)",
  primary: "#4AD3FA",
  primaryTint: "rgba(74,211,250,0.12)",
  onPrimary: "#06202B",
  action: "#4AD3FA",
  success: "#4BE5AB",
  successTint: "rgba(75,229,171,0.13)",
  warning: "#FFBC68",
  warningTint: "rgba(255,188,104,0.13)",
  danger: "#FF8089",
  dangerTint: "rgba(255,128,137,0.13)",
  bonus: "#9D91F5",
  chartBar: "#255B72",
  backdrop: "rgba(0,0,0,0.7)",
  toast: "#24344B",
  heroStart: "#0D4A58",
  heroEnd: "#071D24",
};

/** Overrides for content on the teal gradient, a card face or a toast, in both appearances. */
export const HERO_COLORS = {
  surface: "rgba(255,255,255,0.08)",
  track: "rgba(255,255,255,0.16)",
  text: "#FFFFFF",
  muted: "#C6E0E5",
  border: "rgba(255,255,255,0.14)",
  primary: "#8CF5CE",
  primaryTint: "rgba(255,255,255,0.1)",
  onPrimary: "#092B35",
  action: "#FFFFFF",
  success: "#8CF5CE",
  successTint: "rgba(6,16,26,0.28)",
  warning: "#FFCF8F",
  warningTint: "rgba(6,16,26,0.28)",
  danger: "#FFC2C7",
  dangerTint: "rgba(6,16,26,0.28)",
} satisfies Partial<Colors>;

export const HERO_GLOW_COLOR = "#35B88F";
export const TAB_DISC_GRADIENT = ["#0C8FAE", "#067553"] as const;

export const CATEGORY_COLORS: Record<PerkCategory, string> = {
  dining: "#D9772B",
  travel: "#1F93C2",
  rideshare: "#16A073",
  streaming: "#8273EE",
  other: "#D65A8E",
};

export const FACE_GRADIENTS: Record<FaceColor, readonly [string, string]> = {
  gold: ["#8F6A1E", "#5E4310"],
  platinum: ["#66727F", "#39424E"],
  navy: ["#24508F", "#0C1E3D"],
  blue: ["#2A6FD0", "#153F85"],
  teal: ["#17708A", "#0A3142"],
  plum: ["#5A3D8C", "#25173F"],
  red: ["#A8323E", "#56141C"],
  green: ["#2C7A55", "#123B28"],
  black: ["#3A3F47", "#111316"],
};

/** Each weight is its own family, because Android does not select a loaded face by weight. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  mono: "IBMPlexMono_500Medium",
  serif: "Newsreader_500Medium",
} as const;

export const GUTTER = 16;
export const MIN_TARGET_SIZE = 44;
export const RADII = { tile: 12, panel: 14, face: 20, sheet: 24, pill: 999 } as const;
export const FLOATING_SHADOW = "0 10px 30px rgba(6,22,36,0.18)";
