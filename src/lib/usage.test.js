import { getAllowanceStatus, listDailyTotals } from "./usage";

describe("getAllowanceStatus", () => {
  it.each([
    [0, { percent: 0, remainingBytes: 1000, isNearLimit: false }],
    [794, { percent: 79, remainingBytes: 206, isNearLimit: false }],
    [795, { percent: 80, remainingBytes: 205, isNearLimit: true }],
    [1300, { percent: 100, remainingBytes: 0, isNearLimit: true }],
  ])("describes %d of 1000 bytes", (usedBytes, expected) => {
    expect(getAllowanceStatus({ usedBytes, allowanceBytes: 1000 })).toEqual(expected);
  });

  it.each([null, 0])("returns null for an allowance of %p", (allowanceBytes) => {
    expect(getAllowanceStatus({ usedBytes: 5, allowanceBytes })).toBeNull();
  });
});

describe("listDailyTotals", () => {
  it("fills omitted days with zero across a month boundary", () => {
    const dailyUsage = [{ date: "2027-01-01", bytesDown: 30, bytesUp: 4 }];

    expect(
      listDailyTotals({ periodStart: "2026-12-31", periodEnd: "2027-01-02", dailyUsage }),
    ).toEqual([
      { date: "2026-12-31", totalBytes: 0 },
      { date: "2027-01-01", totalBytes: 34 },
      { date: "2027-01-02", totalBytes: 0 },
    ]);
  });
});
