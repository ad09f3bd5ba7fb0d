// A credential request names a customer by customer ID or by national ID. These queries find the
// staged rows after whose import one such key would identify two customers, or the wrong one.
// CROSS JOIN fixes SQLite's join order, so that a small file never scans the customers table.

// "12-3" and "1-23" share a key. An unchanged email shows that they are one customer.
const SELECT_SIMILAR_CUSTOMER_IDS = `
  SELECT line, 'customer_id' AS column,
    format('"%s" differs only in punctuation from customer "%s", who has another email',
      customer_id, customer_ref) AS cause
  FROM staged CROSS JOIN customers AS stored ON customer_ref_key = customer_id_key
  WHERE customer_ref <> customer_id COLLATE NOCASE AND stored.email <> staged.email COLLATE NOCASE`;

const SELECT_NATIONAL_IDS_EQUAL_TO_STAGED_CUSTOMER_IDS = `
  SELECT staged.line, 'national_id' AS column,
    'the value equals the customer_id on line ' || other.line AS cause
  FROM staged CROSS JOIN staged AS other ON other.customer_id_key = staged.national_id_key
  WHERE other.line <> staged.line`;

const SELECT_NATIONAL_IDS_EQUAL_TO_STORED_CUSTOMER_IDS = `
  SELECT line, 'national_id' AS column, 'the value equals another customer''s customer_id' AS cause
  FROM staged CROSS JOIN customers AS stored ON customer_ref_key = staged.national_id_key
  WHERE NOT EXISTS (SELECT 1 FROM staged WHERE customer_id_key = stored.customer_ref_key)`;

function buildStoredNationalIdQuery(column, replacesNationalIds) {
  const isReplaced = replacesNationalIds
    ? "EXISTS (SELECT 1 FROM staged WHERE customer_id_key = stored.customer_ref_key)"
    : "FALSE";
  return `
    SELECT line, '${column}' AS column,
      format('the value is the national ID of customer "%s"', customer_ref) AS cause
    FROM staged CROSS JOIN customers AS stored ON stored.national_id_key = staged.${column}_key
    WHERE customer_ref_key <> customer_id_key AND NOT ${isReplaced}`;
}

/** @param {string[]} columnNames The columns that the file contains. */
export function listConflictQueries(columnNames) {
  const replacesNationalIds = columnNames.includes("national_id");
  return [
    SELECT_SIMILAR_CUSTOMER_IDS,
    SELECT_NATIONAL_IDS_EQUAL_TO_STAGED_CUSTOMER_IDS,
    SELECT_NATIONAL_IDS_EQUAL_TO_STORED_CUSTOMER_IDS,
    buildStoredNationalIdQuery("customer_id", replacesNationalIds),
    buildStoredNationalIdQuery("national_id", replacesNationalIds),
  ];
}
