import { type ReactElement, type ReactNode } from "react";

import { useWidthClass } from "@/shared/layout/width-class";

/** Follows a row's subtitle: after a middle dot or, where it would wrap, on a new line. */
export function SubtitleDetail({ children }: { readonly children: ReactNode }): ReactElement {
  const separator = useWidthClass() === "regular" ? " · " : "\n";
  return (
    <>
      {separator}
      {children}
    </>
  );
}
