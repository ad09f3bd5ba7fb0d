import { normalizeSearchText } from "./normalizeSearchText";

it.each([
  ["Harbour CAFÉ", "harbour cafe"],
  ["Cafe\u0301", "cafe"],
  ["Järntorget Å", "jarntorget a"],
  ["Straße", "strasse"],
  ["Nørrebro, Łódź", "norrebro, lodz"],
  ["İzmir Kadıköy", "izmir kadikoy"],
  ["ΟΔΌΣ", "οδοσ"],
  ["King’s", "king's"],
])("normalizes %s to %s", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
