/** `[name, lat, lng, addressText]`. Those in one building share its coordinates. */
export const LANDMARKS = [
  ["Kungstorget Market Hall", 57.7033, 11.968, "Kungstorget 2"],
  ["Gustaf Adolfs Torg", 57.70715, 11.9667, "Gustaf Adolfs Torg 1"],
  ["Central Library", 57.69775, 11.9781, "Götaplatsen 3"],
  ["Järntorget Tram Stop", 57.69995, 11.9529, "Järntorget 4"],
  ["Harbour Café", 57.7121, 11.9664, "Lilla Bommens Torg 1"],
  ["Grönsakstorget Flower Market", 57.70265, 11.9651, "Grönsakstorget 3"],
  ["Vasaplatsen Tram Stop", 57.699, 11.9698, "Vasaplatsen 5"],
  ["Linnéplatsen Kiosk", 57.6908, 11.9518, "Linnéplatsen 2"],
  ["Central Station, Main Hall", 57.7086, 11.9733, "Drottningtorget 5"],
  ["Central Station, Platforms", 57.7086, 11.9733, "Drottningtorget 5"],
  ["Central Station, Waiting Room", 57.7086, 11.9733, "Drottningtorget 5"],
  ["Nordstan, Ground Floor", 57.7083, 11.9692, "Nordstadstorget 1"],
  ["Nordstan, Food Court", 57.7083, 11.9692, "Nordstadstorget 1"],
];

// The two list lengths are coprime, so consecutive indexes give every pair before one repeats.
const VENUE_NAMES = [
  ..."Ankaret Björken Bryggan Delfinen Ejdern Fyren Galeasen Gläntan Havsörnen Hörnet".split(" "),
  ..."Kajutan Kastanjen Kompassen Kronan Lanternan Linden Lotsen Måsen Najaden Pärlan".split(" "),
  ..."Rosen Seglet Skutan Solsidan Svalan Syrenen Tärnan Utsikten Vågen Älven Ängen".split(" "),
];
const VENUE_PATTERNS = [
  "Café {name}",
  "{name} Bakery",
  "Hotel {name}",
  "{name} Bookshop",
  "Bistro {name}",
  "{name} Pharmacy",
  "{name} Sports Centre",
  "Crêperie {name}",
  "{name} Cinema",
  "{name} Food Hall",
  "Gallery {name}",
  "{name} Library",
  "{name} Health Centre",
];

/** Returns a fictional venue name, distinct for each `index` below 403. */
export function getVenueName(index) {
  const pattern = VENUE_PATTERNS[index % VENUE_PATTERNS.length];
  return pattern.replace("{name}", VENUE_NAMES[index % VENUE_NAMES.length]);
}
