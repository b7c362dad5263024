import { act, fireEvent, screen } from "@testing-library/react-native";

import { addPartner, PARTNER_ID, PRIMARY_ID } from "@/dev/samples/builders";
import { closeCard } from "@/domain/actions/cards";
import { addPerson } from "@/domain/actions/persons";
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  readStoredWallet,
  renderApp,
} from "@/test/render-app";
import { applyAction, createTestWallet } from "@/test/wallets";

const settings = { entitlement: "premium" };
const cards = [{ ownerId: PARTNER_ID }];
const singleWallet = createTestWallet({ settings });
const partnerWithCard = createTestWallet({ cards, settings });

async function renderHousehold(wallet) {
  const services = await renderApp({ wallet });
  await pressControl("tab", "Settings");
  await pressButton(/^Household/);
  return services;
}

async function readNames(services) {
  return (await readStoredWallet(services)).persons.map(({ name }) => name);
}

async function submitNewPerson(name) {
  await pressButton("Add a person");
  await enterText("Name", name);
  await pressButton("Add to household");
}

describe("adding a person", () => {
  it("lists the new person", async () => {
    await renderHousehold(singleWallet);
    await submitNewPerson("Sam");
    expect(screen.getByRole("button", { name: /^Sam/ })).toHaveTextContent(/No cards/);
  });

  it.each([
    ["a blank name", " ", "Enter a name"],
    ["a duplicate name", "sam", "“Sam” is already in your household"],
  ])("shows an error for %s", async (_description, name, expectedMessage) => {
    await renderHousehold(partnerWithCard);
    await submitNewPerson(name);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("adds one person for a double tap", async () => {
    const services = await renderHousehold(singleWallet);
    await pressButton("Add a person");
    await enterText("Name", "Sam");
    const button = screen.getByRole("button", { name: "Add to household" });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(await readNames(services)).toEqual(["You", "Sam"]);
  });

  it("asks before discarding a typed name", async () => {
    await renderHousehold(singleWallet);
    await pressButton("Add a person");
    await enterText("Name", "Sam");
    await pressButton("Close Add a person");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("names the limit when the household is full", async () => {
    const wallet = Array.from({ length: 19 }).reduce(
      (current, _item, index) => applyAction(current, addPerson, { name: `Person ${index}` }),
      singleWallet,
    );
    await renderHousehold(wallet);
    await pressButton("Add a person");
    expect(screen.getByText("Earnback holds at most 20 people")).toBeOnTheScreen();
  });
});

describe("renaming a person", () => {
  it("groups their cards under the new name in the Wallet", async () => {
    await renderHousehold(partnerWithCard);
    await pressButton(/^Sam/);
    await enterText("Name", "Alex");
    await pressButton("Save");
    await pressButton("Back");
    await pressControl("tab", "Wallet");
    expect(screen.getByRole("heading", { name: /^Alex/ })).toBeOnTheScreen();
  });
});

describe("deleting a person", () => {
  it.each([
    ["Delete", ["You"]],
    ["Cancel", ["You", "Sam"]],
  ])("follows the answer %s", async (answer, expectedNames) => {
    const services = await renderHousehold(addPartner(singleWallet));
    await pressButton("Delete Sam");
    await pressButton(answer);
    expect(await readNames(services)).toEqual(expectedNames);
  });

  it("is offered for everyone but the primary person", async () => {
    await renderHousehold(partnerWithCard);
    expect(screen.getByRole("button", { name: /^Delete/ })).toHaveAccessibleName("Delete Sam");
  });

  it("is blocked by a closed card", async () => {
    await renderHousehold(applyAction(partnerWithCard, closeCard, { userCardId: "card-1" }));
    await pressButton("Delete Sam");
    expect(screen.getByText(/^Sam has 1 closed card and can’t be deleted/)).toBeOnTheScreen();
  });

  it("first moves their cards to the selected person", async () => {
    const wallet = applyAction(partnerWithCard, addPerson, { name: "Alex" });
    const services = await renderHousehold(wallet);
    await pressButton("Delete Sam");
    await pressControl("radio", "Alex");
    await pressButton("Move 1 card");
    expect((await readStoredWallet(services)).userCards[0].ownerId).toBe(wallet.persons[2].id);
  });
});

describe("after Premium lapses", () => {
  it("still lists each person", async () => {
    await renderHousehold(createTestWallet({ cards }));
    expect(screen.getByRole("button", { name: /^Sam/ })).toHaveTextContent(/1 card/);
  });

  it("deletes a person after moving their cards to the primary person", async () => {
    const services = await renderHousehold(createTestWallet({ cards }));
    await pressButton("Delete Sam");
    await pressButton("Move 1 card");
    await pressButton("Delete");
    expect(await readStoredWallet(services)).toMatchObject({
      persons: [{ id: PRIMARY_ID }],
      userCards: [{ ownerId: PRIMARY_ID }],
    });
  });
});
