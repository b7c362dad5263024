import { enterText, pressButton, pressControl } from "../preview";
import { captureState } from "./capture";
import { openSheet } from "./card-steps";

async function openHousehold(page) {
  await pressControl(page, "tab", "Settings");
  await pressButton(page, /^Household/);
}

captureState("household", { scenario: "household", isDense: true }, openHousehold);
captureState("household-free", { scenario: "free", isDense: true }, openHousehold);
captureState("household-long-text", { scenario: "long-text", isDense: true }, openHousehold);
captureState("household-duplicate-name", { scenario: "household" }, async (page) => {
  await openHousehold(page);
  await openSheet(page, "Add a person", "Add a person");
  await enterText(page, "Name", "sam");
  await pressButton(page, "Add to household");
});
captureState("household-move-cards", { scenario: "lapsed", isDense: true }, async (page) => {
  await openHousehold(page);
  await pressButton(page, "Delete Sam");
});
captureState("household-rename", { scenario: "household" }, async (page) => {
  await openHousehold(page);
  await pressButton(page, /^Sam/);
});
captureState("household-discard", { scenario: "household" }, async (page) => {
  await openHousehold(page);
  await openSheet(page, "Add a person", "Add a person");
  await enterText(page, "Name", "Al");
  await pressButton(page, "Close Add a person");
});
captureState("household-delete", { scenario: "long-text", isDense: true }, async (page) => {
  await openHousehold(page);
  await openSheet(page, /^Delete A household/, "Move their cards first");
  await pressButton(page, /^Move /);
});
