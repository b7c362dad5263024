import { screen } from "@testing-library/react-native";

import { ROOT_KEY } from "@/core/storage/wallet-repository";
import fixture from "@/test/fixtures/backup-v1.json";
import {
  createTestServices,
  launchApp,
  pressButton,
  readStoredWallet,
  setAppState,
} from "@/test/render-app";
import { addClaims, createTestWallet } from "@/test/wallets";

function truncateRoot({ values }) {
  values.set(ROOT_KEY, values.get(ROOT_KEY).slice(0, 200));
}

async function openRecovery(damageStorage = truncateRoot) {
  jest.spyOn(console, "warn").mockImplementation();
  const services = await createTestServices({
    wallet: addClaims(createTestWallet(), { amount: 600, claimedOn: "2027-04-05" }),
    billing: "unreachable",
  });
  damageStorage(services.storage);
  const initialValues = new Map(services.storage.values);
  await launchApp(services);
  return { ...services, initialValues };
}

async function restoreFixture({ backupFiles }) {
  backupFiles.selectFile(JSON.stringify(fixture));
  await pressButton("Restore from a backup");
  await pressButton("Replace my wallet");
}

it("describes invalid stored data without calling it a backup", async () => {
  await openRecovery(({ values }) =>
    values.set(ROOT_KEY, values.get(ROOT_KEY).replace('"isPrimary":true', '"isPrimary":false')),
  );
  expect(screen.getByText("Your wallet didn’t open")).toBeOnTheScreen();
  expect(screen.queryByText(/This (backup|file)/)).toBeNull();
});

it("asks for an update when a newer version stored the wallet", async () => {
  await openRecovery(({ values }) => values.set(ROOT_KEY, '{"schemaVersion":2}'));
  expect(screen.getByText("Earnback needs an update")).toBeOnTheScreen();
});

it("writes nothing until the user confirms", async () => {
  const { storage, initialValues } = await openRecovery();
  await pressButton("Try again");
  await pressButton("Save the raw data");
  await pressButton("Start over");
  await pressButton("Cancel");
  await setAppState("background");
  await setAppState("active");
  expect(storage.values).toEqual(initialValues);
});

it("opens the wallet when a retry can read it", async () => {
  const { storage } = await openRecovery(({ setFailureRule }) => setFailureRule(() => true));
  storage.setFailureRule(undefined);
  await pressButton("Try again");
  expect(screen.getByLabelText("Month: $6 claimed, $4 left")).toBeOnTheScreen();
});

it("gives the next step when a retry fails", async () => {
  await openRecovery();
  await pressButton("Try again");
  expect(screen.getByText(/Close Earnback completely/)).toBeOnTheScreen();
});

it("exports every stored value as it is", async () => {
  const { backupFiles, initialValues } = await openRecovery();
  await pressButton("Save the raw data");
  expect(JSON.parse(backupFiles.sharedFiles[0].text)).toEqual(Object.fromEntries(initialValues));
});

it("opens the Wallet after a restore", async () => {
  await restoreFixture(await openRecovery());
  expect(screen.getByLabelText("Month: $468.95 claimed, $6.05 left")).toBeOnTheScreen();
});

it("does not take Premium from a restored backup", async () => {
  const services = await openRecovery();
  await restoreFixture(services);
  expect((await readStoredWallet(services)).settings.entitlement).toBe("free");
});

it("starts over with an empty wallet after confirmation", async () => {
  const { storage } = await openRecovery();
  await pressButton("Start over");
  await pressButton("Erase and start over");
  expect(screen.getByRole("button", { name: "Get started" })).toBeOnTheScreen();
  expect([...storage.values.values()].join()).not.toContain("card-1");
});

it("keeps the stored data when starting over fails", async () => {
  const { storage, initialValues } = await openRecovery();
  storage.setFailureRule((method) => method === "setItem");
  await pressButton("Start over");
  await pressButton("Erase and start over");
  expect(screen.getByText("Couldn’t start over")).toBeOnTheScreen();
  expect(storage.values).toEqual(initialValues);
});
