import { type PurchaseCategory } from "@/domain/schemas/catalog";
import { type IconName } from "@/shared/components/icon";

export const PURCHASE_CATEGORY_DETAILS: Record<
  PurchaseCategory,
  { readonly label: string; readonly icon: IconName }
> = {
  dining: { label: "Dining", icon: "silverware-fork-knife" },
  groceries: { label: "Groceries", icon: "cart-outline" },
  flights: { label: "Flights", icon: "airplane" },
  gas: { label: "Gas", icon: "gas-station-outline" },
  hotels: { label: "Hotels", icon: "bed-outline" },
  rideshare: { label: "Rides", icon: "car-outline" },
  "online-shopping": { label: "Online shopping", icon: "shopping-outline" },
  streaming: { label: "Streaming", icon: "play-circle-outline" },
  transit: { label: "Transit", icon: "train" },
  "car-rental": { label: "Car rental", icon: "car-key" },
  travel: { label: "Other travel", icon: "bag-suitcase-outline" },
  entertainment: { label: "Entertainment", icon: "ticket-outline" },
  drugstores: { label: "Drugstores", icon: "pill" },
  other: { label: "Everything else", icon: "tag-outline" },
};
