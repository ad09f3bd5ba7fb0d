import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { postAccounting } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";
import { DAY_MS, HOUR_MS } from "../lib/time.js";

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 12 };

// An oracle that shares no code with the server's calendar.
const { format: formatLocalDate } = new Intl.DateTimeFormat("sv-SE", {
  timeZone: "Europe/Stockholm",
});

const byteIncrease = fc.integer({ min: 1, max: 6 * 2 ** 30 });
const interval = fc.record({
  seconds: fc.integer({ min: 1, max: 6 * 3600 }),
  bytesDown: byteIncrease,
  bytesUp: byteIncrease,
});

// Every session has the same session id; they differ in access point, device or start hour.
const sessionList = fc.uniqueArray(
  fc.record({
    nasIdentifier: fc.constantFrom("ap-1", "ap-2"),
    macAddress: fc.constantFrom("02-00-00-00-00-01", "02-00-00-00-00-02"),
    startHour: fc.constantFrom(-25, -3, -2, -1, 0, 20),
    intervals: fc.array(interval, { minLength: 1, maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 4, selector: ({ intervals, ...key }) => JSON.stringify(key) },
);

const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

function buildPackets({ nasIdentifier, macAddress, startHour, intervals }, boundaryTime) {
  const statusTypes = ["Start", ...intervals.slice(1).map(() => "Interim-Update"), "Stop"];
  return statusTypes.map((statusType, index) => {
    const elapsed = intervals.slice(0, index);
    const sessionSeconds = sumField(elapsed, "seconds");
    return {
      statusType,
      nasIdentifier,
      macAddress,
      sessionSeconds,
      eventAt: boundaryTime + startHour * HOUR_MS + sessionSeconds * 1000,
      bytesDown: sumField(elapsed, "bytesDown"),
      bytesUp: sumField(elapsed, "bytesUp"),
    };
  });
}

function computeDailyUsage(packetLists) {
  const increases = packetLists.flatMap((packets) =>
    packets.slice(1).map((packet, index) => ({
      date: formatLocalDate(packet.eventAt),
      bytesDown: packet.bytesDown - packets[index].bytesDown,
      bytesUp: packet.bytesUp - packets[index].bytesUp,
    })),
  );
  return [...new Set(increases.map(({ date }) => date))].sort().map((date) => {
    const sameDay = increases.filter((increase) => increase.date === date);
    return {
      date,
      bytesDown: sumField(sameDay, "bytesDown"),
      bytesUp: sumField(sameDay, "bytesUp"),
    };
  });
}

async function deliverToNewAccount(server, packets) {
  const { client, account } = await server.createSignedInClient();
  for (const packet of packets) await postAccounting(server, account, packet).expect(204);
  return async (period) => (await client.get("/usage/hotspot").query({ period })).body;
}

describe.each([
  ["a month boundary", "2027-01-31T23:00:00Z", "2027-02"],
  ["the start of daylight saving time", "2027-03-28T01:00:00Z", "2027-03"],
  ["the end of daylight saving time and of October", "2027-10-31T01:00:00Z", "2027-11"],
])("accounting around %s", (_name, boundary, currentMonth) => {
  const boundaryTime = Date.parse(boundary);
  const now = new Date(boundaryTime + 3 * DAY_MS).toISOString();
  const sentPackets = sessionList.map((sessions) =>
    sessions.map((session) => buildPackets(session, boundaryTime)),
  );

  it("totals the highest counters received, whatever is duplicated, reordered or lost", async () => {
    const server = await startTestServer({ now });
    const deliveries = sentPackets.chain((packetLists) =>
      fc.tuple(
        fc.constant(packetLists),
        fc.shuffledSubarray([...packetLists, ...packetLists].flat()),
      ),
    );

    const property = fc.asyncProperty(deliveries, async ([packetLists, received]) => {
      const latestPackets = packetLists.flatMap((packets) =>
        packets.filter((packet) => received.includes(packet)).slice(-1),
      );

      const readUsage = await deliverToNewAccount(server, received);

      expect(await readUsage("last30days")).toMatchObject({
        bytesDown: sumField(latestPackets, "bytesDown"),
        bytesUp: sumField(latestPackets, "bytesUp"),
        sessionCount: latestPackets.length,
      });
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it("assigns each increase to its local day and month", async () => {
    const server = await startTestServer({ now });

    const property = fc.asyncProperty(sentPackets, async (packetLists) => {
      const expectedDays = computeDailyUsage(packetLists);

      const readUsage = await deliverToNewAccount(server, packetLists.flat());

      expect((await readUsage("last30days")).dailyUsage).toEqual(expectedDays);
      expect((await readUsage("month")).dailyUsage).toEqual(
        expectedDays.filter(({ date }) => date.startsWith(currentMonth)),
      );
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
