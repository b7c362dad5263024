import { type IconNode } from "../layout/widget-nodes";

/** Outlines on a 24-unit grid. */
const ICON_PATHS: Record<IconNode["name"], string> = {
  "checkmark.circle": "M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20M7.5 12.5l3 3l6-6.5",
  creditcard: "M4 5h16q2 0 2 2v10q0 2-2 2H4q-2 0-2-2V7q0-2 2-2M2 10h20M6 15h3",
  "arrow.clockwise": "M20 13a8 8 0 1 1-8-8h3M12.5 2l3 3l-3 3",
};

export function createIconSvg(name: IconNode["name"], strokeColor: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
    <path d="${ICON_PATHS[name]}" fill="none" stroke="${strokeColor}" stroke-width="2"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}
