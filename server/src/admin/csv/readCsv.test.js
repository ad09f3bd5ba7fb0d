import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { generateLines, writeInputFile } from "../../../test/admin/fixtures.js";
import { parseCoordinate, parseInteger } from "../fields/numbers.js";
import { readCsv } from "./readCsv.js";
import { CHUNK_BYTES } from "./readText.js";

const COLUMNS = [
  { name: "item_id", parse: String },
  { name: "name", parse: String },
  {
    name: "lat",
    aliases: ["latitude"],
    parse: (text) => parseCoordinate(text, 90),
    isOptional: true,
  },
  { name: "pin", parse: parseInteger, isOptional: true, isSensitive: true },
];

async function readRows(content) {
  const rows = [];
  await readCsv(writeInputFile(content), { columns: COLUMNS, onRow: (row) => rows.push(row) });
  return rows;
}

describe("readCsv", () => {
  it.each([
    ["commas", 'item_id,name,lat\n007,"Café, north",57.5\n'],
    ["semicolons and decimal commas", "item_id;name;lat\n007;Café, north;57,5\n"],
    ["tabs", "item_id\tname\tlat\n007\tCafé, north\t57.5"],
    ["a space after each separator", 'item_id, name, lat\n007, "Café, north", 57.5\n'],
    ["spaces before unquoted fields only", 'item_id, name, lat\n007,"Café, north", 57.5\n'],
    ["spaces in the header only", 'item_id, name, lat\n007,"Café, north",57.5\n'],
    [
      "a BOM, CRLF and quoted fields",
      '\uFEFF"item_id","name","lat"\r\n"007","Café, north","57.5"\r\n',
    ],
    ["mixed line endings", "item_id;name;lat\r\n\r007;Café, north;57.5\n"],
    ["another header spelling and order", "Latitude; NAME ;Item ID\n57.5;Café, north;007\n"],
    ["extra columns", "item_id;remarks;name;lat;\n007;new;Café, north;57.5;\n"],
    ["blank rows", "\nitem_id;name;lat\n\n  \n007;Café, north;57.5\n;;\n"],
    ["a title", "Items, by name, January\n\nitem_id;name;lat\n007;Café, north;57.5\n"],
    ["Excel's sep= line", "sep=;\nitem_id;name;lat\n007;Café, north;57.5\n"],
  ])("reads a file with %s", async (_description, content) => {
    expect(await readRows(content)).toEqual([{ item_id: "007", name: "Café, north", lat: 57.5 }]);
  });

  it.each([
    ["", "line 1: the file is empty"],
    ["1,A\n2,B\n", "line 1: no header in the first 50 rows; expected the columns item_id, name"],
    ["Title\nitem_id,lat\n", "line 2: the header has no column name"],
    ["item_id,name,Name\n", "line 1: the header has more than one column name"],
    ["item_id,name\n1,\n", "line 2, column name: the value is required"],
    ["item_id,name,lat\n1,A\n", 'line 2: expected 3 fields separated by ",", found 2'],
    ["item_id,name,lat\n1,Gate,5,\n", 'line 2: expected 3 fields separated by ",", found 4'],
    ['item_id,name\n1,A\n2,"B\n3,C\n', "line 3: a quoted field has no closing quote"],
    ['item_id,name\n1,"A" gate\n2,"B"\n', "line 2: text follows a closing quote"],
    ['item_id,name\n1, "A"\n', "has a space before its opening quote"],
    ['item_id,name,lat\n1,"A\nB",1\n\n2,C,x\n', 'line 5, column lat: "x" is not a number'],
  ])("refuses %j with: %s", async (content, expectedMessage) => {
    await expect(readRows(content)).rejects.toThrow(expectedMessage);
  });

  it.each([
    ["latin1", "item_id,name\n1,A\n2,Café\n", "line 3: the text is not UTF-8"],
    ["utf16le", "\uFEFFitem_id,name\n1,A\n", "line 1: the text is not UTF-8"],
  ])("refuses %s text at its first invalid line", async (encoding, text, expectedMessage) => {
    await expect(readRows(Buffer.from(text, encoding))).rejects.toThrow(expectedMessage);
  });

  it("omits the value of a sensitive column from the error", async () => {
    await expect(readRows("item_id,name,pin\n1,A,secret\n")).rejects.toThrow(
      "line 2, column pin: the value is not a non-negative integer",
    );
  });

  it("stops after 50 errors", async () => {
    const lines = ["item_id,name", ...generateLines(60, (index) => `${index},`)];

    await expect(readRows(lines)).rejects.toThrow(
      /line 51, .*\n {2}Validation stopped after 50 errors\.$/,
    );
  });

  it("refuses an unclosed quote without buffering the rest of a large file", async () => {
    const content = `item_id,name\n1,"A\n${"2,B\n".repeat(400_000)}`;

    await expect(readRows(content)).rejects.toThrow("line 2: the row exceeds 1000000 characters");
  });

  it("decodes a character that spans two chunks", async () => {
    const rows = await readRows(`${"item_id,name\n1,".padEnd(CHUNK_BYTES - 1)}é\n`);

    expect(rows).toEqual([{ item_id: "1", name: "é" }]);
  });

  it("counts a CRLF that spans two chunks as one line break", async () => {
    const content = `${"item_id,name\r\n1,A".padEnd(CHUNK_BYTES - 1)}\r\n2,\r\n`;

    await expect(readRows(content)).rejects.toThrow("line 3, column name");
  });

  it("reads back any table, whatever its delimiter, quoting and line endings", async () => {
    const texts = fc
      .string({ unit: fc.constantFrom(...'aé😀 ,;\t\n"') })
      .map((text) => `<${text}>`);
    const tables = fc.array(fc.record({ item_id: texts, name: texts }), { minLength: 1 });
    const formats = fc.record({
      delimiter: fc.constantFrom(",", ";", "\t"),
      newline: fc.constantFrom("\n", "\r\n", "\r"),
      quotes: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(tables, formats, async (rows, format) => {
        expect(await readRows(Papa.unparse(rows, format))).toEqual(rows);
      }),
      { seed: 1 },
    );
  });
});
