import { pressButton } from "../preview";
import { captureState } from "./capture";
import { openCard, scrollDown } from "./card-steps";

async function openScrolledCard(page, label, distance) {
  await openCard(page, label);
  await page.getByRole("button", { name: "Add a credit" }).waitFor();
  await scrollDown(page, distance);
}

async function openCardOptions(page) {
  await openCard(page, "Amex Gold");
  await pressButton(page, "Card options");
}

captureState("card-detail", { scenario: "free", isDense: true }, (page) =>
  openCard(page, "Amex Gold"),
);
captureState("card-detail-credits", { scenario: "free", isDense: true }, (page) =>
  openScrolledCard(page, "Amex Platinum", 620),
);
captureState("card-detail-not-tracked", { scenario: "free" }, async (page) => {
  await openScrolledCard(page, "Sapphire Reserve", 900);
  await pressButton(page, /^Not tracked/);
});
captureState("card-detail-benefits", { scenario: "free" }, (page) =>
  openScrolledCard(page, "Amex Gold", 3000),
);
captureState("card-detail-options", { scenario: "free", isDense: true }, openCardOptions);
captureState("card-detail-delete", { scenario: "free" }, async (page) => {
  await openCardOptions(page);
  await pressButton(page, "Delete card");
});
captureState("card-detail-closed", { scenario: "free", isDense: true }, async (page) => {
  await openCardOptions(page);
  await pressButton(page, "Close card");
  await pressButton(page, "Mark as closed");
});
captureState("card-detail-read-only", { scenario: "lapsed" }, async (page) => {
  await scrollDown(page, 700);
  await openCard(page, "World of Hyatt");
});
captureState("card-detail-no-credits", { scenario: "household" }, async (page) => {
  await scrollDown(page, 700);
  await openCard(page, "Citi Custom Cash");
});
captureState("card-detail-long-text", { scenario: "long-text", isDense: true }, (page) =>
  openCard(page, "The heavy metal card"),
);
