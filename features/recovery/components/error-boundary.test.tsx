import { screen } from "@testing-library/react-native";

import { parseBackup } from "@/domain/backup";
import { pressButton, pressControl, readStoredWallet, renderApp } from "@/test/render-app";
import { createTestWallet } from "@/test/wallets";

jest.mock("@/features/credits/screens/credits-screen", () => ({
  CreditsScreen() {
    throw new Error("Simulated render failure");
  },
}));

async function crashAfterClaim() {
  jest.spyOn(console, "error").mockImplementation();
  const services = await renderApp({ wallet: createTestWallet() });
  await pressButton("Claim $10 Dining credit, Test Card");
  await pressControl("tab", "Credits");
  return services;
}

it("replaces a crashed screen with an explanation", async () => {
  await crashAfterClaim();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
});

it("returns to the Wallet with nothing lost", async () => {
  await crashAfterClaim();
  await pressButton("Back to Wallet");
  expect(screen.getByLabelText("Month: $10 claimed, $0 left")).toBeOnTheScreen();
});

it("exports a backup without the navigator", async () => {
  const services = await crashAfterClaim();
  await pressButton("Save a backup");
  const [{ text }] = services.backupFiles.sharedFiles;
  expect(parseBackup(text, []).value).toEqual(await readStoredWallet(services));
});
