import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";

import { useDispatch } from "@/core/store/hooks";
import { resetPointValue, setPointValue } from "@/domain/actions/point-values";
import { formatCount, formatMoney } from "@/domain/money";
import { isOverridden, parsePointValueInput, type PointValue } from "@/domain/point-values";
import { TextButton } from "@/shared/components/button";
import { Text } from "@/shared/components/text";
import { getSingularUnit } from "@/shared/earn-rates/rate-labels";
import { reportResult } from "@/shared/feedback/toast-store";
import { createTextSchema } from "@/shared/forms/field-schemas";
import { FormSheet } from "@/shared/forms/form-sheet";
import { FormTextField } from "@/shared/forms/form-text-field";

const EXAMPLE_POINT_COUNT = 10_000;

const formSchema = z.object({ centsPerPoint: createTextSchema(parsePointValueInput) });

function formatExample(text: string, unit: string): string | undefined {
  const centsPerPoint = parsePointValueInput(text);
  return centsPerPoint.ok
    ? `${formatCount(EXAMPLE_POINT_COUNT)} ${unit}s are worth ${formatMoney(Math.round(EXAMPLE_POINT_COUNT * centsPerPoint.value))}`
    : undefined;
}

interface PointValueSheetProps {
  readonly value: PointValue;
  readonly onClose: () => void;
}

export function PointValueSheet({ value, onClose }: PointValueSheetProps): ReactElement {
  const { currency, defaultCentsPerPoint } = value;
  const unit = getSingularUnit(value.unit);
  const dispatch = useDispatch();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { centsPerPoint: String(value.centsPerPoint) },
  });
  const text = useWatch({ control, name: "centsPerPoint" });
  function saveValue(centsPerPoint: number): void {
    const result =
      centsPerPoint === defaultCentsPerPoint
        ? dispatch(resetPointValue, { currency })
        : dispatch(setPointValue, { currency, centsPerPoint });
    if (reportResult(result)) {
      onClose();
    }
  }
  return (
    <FormSheet
      title={value.name}
      subtitle={`Default: ${defaultCentsPerPoint}¢ a ${unit}`}
      submitLabel="Save"
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(({ centsPerPoint }) => saveValue(centsPerPoint))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="centsPerPoint"
        label={`Cents per ${unit}`}
        hint={formatExample(text, unit)}
        keyboardType="decimal-pad"
        selectTextOnFocus
        trailing={
          <Text aria-hidden color="muted">
            ¢
          </Text>
        }
      />
      {isOverridden(value) && (
        <TextButton
          icon="restore"
          label={`Reset to ${defaultCentsPerPoint}¢`}
          onPress={() => saveValue(defaultCentsPerPoint)}
        />
      )}
    </FormSheet>
  );
}
