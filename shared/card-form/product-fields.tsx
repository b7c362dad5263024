import { type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { REWARD_CURRENCIES } from "@/catalog/catalog";
import { parseEarnRateInput } from "@/domain/custom-card";
import { getRewardCurrency } from "@/domain/point-values";
import { CardFace } from "@/shared/cards/card-face";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { formatMultiplier } from "@/shared/earn-rates/rate-labels";
import { FieldPair } from "@/shared/forms/field-pair";
import { FormTextField } from "@/shared/forms/form-text-field";
import { SelectField } from "@/shared/forms/picker-fields";

import { FaceColorField } from "./face-color-field";
import { type CardForm } from "./use-card-form";

const CURRENCY_OPTIONS = [
  ...REWARD_CURRENCIES,
  getRewardCurrency("Other points", REWARD_CURRENCIES),
].map(({ currency, name }) => ({ value: currency, label: name }));

function ProductPreview({ form }: { readonly form: CardForm }): ReactElement {
  const terms = useWatch({ control: form.control, name: "terms" });
  const rate = parseEarnRateInput(terms.baseRate);
  const { unit } = getRewardCurrency(terms.rewardCurrency, REWARD_CURRENCIES);
  return (
    <CardFace
      faceColor={terms.faceColor}
      overline={terms.issuer.trim() || "Your bank"}
      title={terms.name.trim() || "Your card"}
    >
      {rate.ok && (
        <Row columnGap={8} alignItems="baseline" flexWrap="wrap">
          <Text variant="moneyLarge">{formatMultiplier(rate.value, unit)}</Text>
          <Text flexShrink={1}>{unit === "cash" ? "back" : unit} on everything</Text>
        </Row>
      )}
    </CardFace>
  );
}

/** The terms of a custom card, under a face that previews them. */
export function ProductFields({ form }: { readonly form: CardForm }): ReactElement {
  const { control } = form;
  const { field: currencyField } = useController({ control, name: "terms.rewardCurrency" });
  const isCash = getRewardCurrency(currencyField.value, REWARD_CURRENCIES).unit === "cash";
  return (
    <>
      <ProductPreview form={form} />
      <FormTextField
        control={control}
        name="terms.name"
        label="Card name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="terms.issuer"
        label="Bank"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FaceColorField form={form} />
      <FieldPair
        isFirstWider
        first={
          <SelectField
            label="Rewards"
            options={CURRENCY_OPTIONS}
            value={currencyField.value}
            onChange={currencyField.onChange}
          />
        }
        second={
          <FormTextField
            control={control}
            name="terms.baseRate"
            label="Base rate"
            keyboardType="decimal-pad"
            selectTextOnFocus
            trailing={<Text color="muted">{isCash ? "%" : "x"}</Text>}
          />
        }
      />
    </>
  );
}
