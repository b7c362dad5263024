import { formatBarLabel, getBarShape, PLOT_HEIGHT } from "./chart-geometry";

describe("getBarShape", () => {
  it("fills the plot with the largest value", () => {
    expect(getBarShape(46_200, 46_200).height).toBe(PLOT_HEIGHT);
  });

  it("scales linearly from zero", () => {
    expect(getBarShape(10_000, 40_000).height).toBe(PLOT_HEIGHT / 4);
  });

  it("draws one cent taller than nothing", () => {
    expect(getBarShape(1, 1_000_000).height).toBeGreaterThan(getBarShape(0, 1_000_000).height);
  });

  it("draws the same baseline mark when every value is zero", () => {
    expect(getBarShape(0, 0)).toEqual(getBarShape(0, 500));
  });

  it("limits the corner radius to half the height of a short bar", () => {
    const { height, cornerRadius } = getBarShape(1, 1_000_000);
    expect(cornerRadius).toBe(height / 2);
  });
});

describe("formatBarLabel", () => {
  it.each([
    [0, "$0"],
    [43_149, "$431"],
    [43_195, "$432"],
    [999_949, "$9,999"],
  ])("rounds %i cents to %s", (cents, expected) => {
    expect(formatBarLabel(cents)).toBe(expected);
  });

  it("distinguishes an amount under a dollar from zero", () => {
    expect(formatBarLabel(30)).toBe("<$1");
  });

  it.each([
    [999_950, "$10k"],
    [2_046_195, "$20.5k"],
    [99_999_999, "$1M"],
    [123_456_789, "$1.23M"],
  ])("abbreviates %i cents as %s", (cents, expected) => {
    expect(formatBarLabel(cents)).toBe(expected);
  });
});
