import { describeReason } from "./reason-text";

describe("describeReason", () => {
  it.each([
    [{ feature: "cards", catalogCardId: "amex-gold" }, /Amex Gold would add \$\d+ a year/],
    [{ feature: "cards", catalogCardId: "citi-double-cash" }, /makes room for .*Double Cash/],
    [{ feature: "cards" }, /holds 3 cards\. Premium makes room for the rest/],
    [{ feature: "insights" }, /Insights comes with Premium/],
    [{ feature: "reminders" }, /reminds you 3 days ahead/],
    [{ feature: "household" }, /for one person/],
    [{ feature: "read-only" }, /your own 3 oldest cards/],
    [{ feature: "upgrade" }, /one person and 3 cards/],
  ])("explains %j", (reason, expectedPattern) => {
    expect(describeReason(reason, "2027-04-20")).toMatch(expectedPattern);
  });
});
