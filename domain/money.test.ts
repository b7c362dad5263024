import { formatMoney, formatSignedMoney, parseMoneyInput } from "./money";

describe("parseMoneyInput", () => {
  it.each([
    ["6", 600],
    ["6.5", 650],
    ["6.", 600],
    [".5", 50],
    ["$6.50", 650],
    ["$ 6", 600],
    ["6$", 600],
    [" 1,250.00 ", 125_000],
    ["1,250", 125_000],
    ["6,50", 650],
    [",5", 50],
    ["19.99", 1999],
    ["0", 0],
    ["1,000,000", 100_000_000],
  ])("reads %j as %d cents", (text, expected) => {
    expect(parseMoneyInput(text)).toEqual({ ok: true, value: expected });
  });

  it.each([
    ["", "Enter an amount"],
    [" $ ", "Enter an amount"],
    ["-5", "The amount can’t be negative"],
    ["−$5", "The amount can’t be negative"],
    ["6.505", "Use at most two decimal places"],
    ["1.250", "Use at most two decimal places"],
    ["1000000.01", "The most you can enter is $1,000,000"],
    ["9".repeat(30), "The most you can enter is $1,000,000"],
  ])("refuses %j with %j", (text, expected) => {
    expect(parseMoneyInput(text).error.message).toBe(expected);
  });

  it.each(["abc", ".", "1e3", "1.2.3", "1.250,00", "0,500", "12,34,567", "6 50"])(
    "refuses %j as not a number",
    (text) => {
      expect(parseMoneyInput(text).error.message).toBe("Enter a number, like 6 or 6.50");
    },
  );
});

it.each([
  [1000, "$10"],
  [1295, "$12.95"],
  [5, "$0.05"],
  [-7000, "−$70"],
  [123_456_750, "$1,234,567.50"],
])("formats %d cents as %s", (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

it.each([
  [10_000, "+$100"],
  [0, "$0"],
  [-7000, "−$70"],
])("formats a net of %d cents as %s", (cents, expected) => {
  expect(formatSignedMoney(cents)).toBe(expected);
});
