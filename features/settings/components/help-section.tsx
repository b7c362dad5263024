import { useNavigation } from "@react-navigation/native";
import { type ReactElement } from "react";

import { ListGroup, MenuRow } from "@/shared/components/list";
import { showToast } from "@/shared/feedback/toast-store";
import { MISSING_CARD_SUBJECT, useSendMail } from "@/shared/mail/use-send-mail";
import {
  BILLING_MESSAGES,
  useBillingRequest,
  type BillingOutcome,
} from "@/shared/premium/use-billing-request";

function reportRestore(outcome: BillingOutcome): void {
  showToast({
    kind: outcome === "succeeded" ? "success" : "error",
    message: BILLING_MESSAGES[outcome],
  });
}

export function HelpSection(): ReactElement {
  const navigation = useNavigation();
  const sendMail = useSendMail();
  const { activeRequest, sendRequest } = useBillingRequest(reportRestore);
  return (
    <ListGroup>
      <MenuRow
        icon="message-text-outline"
        label="Send feedback"
        trailingIcon="arrow-top-right"
        onPress={() => sendMail("Earnback: feedback")}
      />
      <MenuRow
        icon="credit-card-plus-outline"
        label="Card missing?"
        trailingIcon="arrow-top-right"
        onPress={() => sendMail(MISSING_CARD_SUBJECT)}
      />
      <MenuRow
        icon="restore"
        label="Restore purchases"
        value={activeRequest && "Restoring…"}
        onPress={() => sendRequest("restore")}
      />
      <MenuRow
        icon="shield-lock-outline"
        label="Privacy"
        onPress={() => navigation.navigate("Privacy")}
      />
    </ListGroup>
  );
}
