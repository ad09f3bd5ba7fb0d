import { writeFile } from "node:fs/promises";
import path from "node:path";

import { importAccessPoints } from "../../server/src/admin/imports/importAccessPoints.js";
import { importFaq } from "../../server/src/admin/imports/importFaq.js";
import { addUsage, createCustomer } from "./customers.js";

const GIBIBYTE = 1024 ** 3;
const FAQ_PATH = path.join(import.meta.dirname, "../../server/content/faq.csv");

export const FIXTURE_PASSWORD = "veranda2027";

export const MOBILE_CUSTOMER = {
  customerId: "C-104233",
  email: "mobile.customer@example.com",
  username: "mobile.customer",
  password: FIXTURE_PASSWORD,
  mobileUsage: { usedBytes: Math.round(4.2 * GIBIBYTE), allowanceBytes: 5 * GIBIBYTE },
  hasSampleActivity: true,
};

export const WIFI_CUSTOMER = {
  customerId: "C-157960",
  email: "wifi.customer@example.com",
  username: "wifi.customer",
  password: FIXTURE_PASSWORD,
};

export const NEW_CUSTOMER = {
  customerId: "C-204815",
  email: "new.customer@example.com",
  hasAccount: false,
  mobileUsage: { usedBytes: 3 * GIBIBYTE, allowanceBytes: 10 * GIBIBYTE },
};

/** Creates the fixture customers at the first start, and updates their usage at every start. */
export async function seedCustomers(context) {
  const selectCustomer = context.database.prepare(`
    SELECT username, msisdn FROM customers LEFT JOIN accounts ON customer_id = customers.id
    WHERE customer_ref = ?`);

  for (const fixture of [NEW_CUSTOMER, WIFI_CUSTOMER, MOBILE_CUSTOMER]) {
    const customer =
      selectCustomer.get(fixture.customerId) ?? (await createCustomer(context, fixture));
    await addUsage(context, customer, fixture);
  }
}

/** Loads the FAQ and the access points through the operator's importers. */
export async function seedContent({ database, dataDirectory, accessPoints }) {
  const fieldNames = ["id", "name", "lat", "lng", "addressText", "likelihood"];
  const rows = [
    ["id", "name", "lat", "lng", "address", "likelihood"],
    ...accessPoints.map((accessPoint) => fieldNames.map((name) => accessPoint[name])),
  ];
  const accessPointsPath = path.join(dataDirectory, "access-points.tsv");
  await writeFile(accessPointsPath, rows.map((row) => row.join("\t")).join("\n"));

  await importAccessPoints(database, accessPointsPath, { force: true });
  await importFaq(database, FAQ_PATH);
}
