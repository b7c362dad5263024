import { type ReactElement } from "react";

import { useServices } from "@/core/services/services";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { openLink } from "@/shared/feedback/open-link";

import { type Price } from "../hooks/use-price";

function describePrice(price: Price): string {
  switch (price.status) {
    case "loading":
      return "Loading the price…";
    case "unavailable":
      return "The store shows the price before you pay.";
    case "loaded":
      return `Earnback Premium is ${price.text} a year.`;
  }
}

function LegalLink({ label, url }: { readonly label: string; readonly url: string }): ReactElement {
  return (
    <Touchable role="link" onPress={() => openLink(url)}>
      <Text variant="footnote" textAlign="center" textDecorationLine="underline">
        {label}
      </Text>
    </Touchable>
  );
}

export function SubscriptionTerms({ price }: { readonly price: Price }): ReactElement {
  const { termsUrl, privacyUrl } = useServices().publisher;
  return (
    <Column>
      <Text variant="footnote" font="semibold" color="text" textAlign="center">
        {describePrice(price)}
      </Text>
      <Text variant="footnote" textAlign="center">
        Renews yearly until you cancel in the store.
      </Text>
      <Row columnGap={12} marginTop={-8} justifyContent="center" flexWrap="wrap">
        <LegalLink label="Terms" url={termsUrl} />
        <LegalLink label="Privacy" url={privacyUrl} />
      </Row>
    </Column>
  );
}
