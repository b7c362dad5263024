import { screen } from "@testing-library/react-native";

import { createRandomWallet } from "@/dev/samples/random-wallet";
import { listHeldCards } from "@/domain/held-cards";
import { pressButton, pressControl, renderApp } from "@/test/render-app";

const TODAY = "2027-09-24";
const wallet = createRandomWallet({ seed: 11, cardCount: 4, claimCount: 600, today: TODAY });

/** Lists the amounts, as displayed, in the accessibility label that matches `pattern`. */
function listLabelAmounts(pattern) {
  const { props } = screen.getByLabelText(pattern);
  return (props["aria-label"] ?? props.accessibilityLabel).match(/\$\d+(,\d{3})*(\.\d\d)?/g);
}

describe("the screens, on one random wallet", () => {
  beforeEach(() => renderApp({ wallet, today: TODAY }));

  it("show the same month total in the Wallet and the chart", async () => {
    const [claimed] = listLabelAmounts(/^Month: /);
    await pressControl("tab", "Insights");
    expect(listLabelAmounts(/^September: /)).toEqual([claimed]);
  });

  it("show the same year remaining in the Wallet and Insights", async () => {
    const [, remaining] = listLabelAmounts(/^Year: /);
    await pressControl("tab", "Insights");
    expect(listLabelAmounts(/^Still unclaimed: /)).toEqual([remaining]);
  });

  it("show the same month remaining in the Wallet and the Recap", async () => {
    const [, remaining] = listLabelAmounts(/^Month: /);
    await pressControl("tab", "Insights");
    await pressButton("August recap");
    expect(listLabelAmounts(/^Expires in September: /)).toEqual([remaining]);
  });

  it("show the same total for last month in the chart and the Recap", async () => {
    await pressControl("tab", "Insights");
    const [captured] = listLabelAmounts(/^August: /);
    await pressButton("August recap");
    expect(screen.getByText(`You got ${captured} back in August.`)).toBeOnTheScreen();
  });

  it("show the same net in Insights and on Card Detail", async () => {
    const [{ label }] = listHeldCards(wallet);
    await pressControl("tab", "Insights");
    await pressButton(label);
    const net = screen.getByText(/^[+−]\$[\d,.]+$/).props.children;
    await pressButton("Back");
    expect(screen.getByRole("button", { name: label })).toHaveTextContent(`${net} after fee`, {
      exact: false,
    });
  });
});
