import { type ReactElement } from "react";

import { OptionList, type OptionListProps } from "@/shared/components/option-list";

import { Sheet } from "./sheet";

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  readonly title: string;
  readonly subtitle?: string;
  readonly onClose: () => void;
}

/** A sheet for one choice. Picking an option calls `onClose`, then `onChange`. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <OptionList
        options={options}
        value={value}
        onChange={(nextValue) => {
          sheetProps.onClose();
          onChange(nextValue);
        }}
      />
    </Sheet>
  );
}
