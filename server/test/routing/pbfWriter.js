import { deflateSync } from "node:zlib";
import Pbf from "pbf";

// Field numbers are those of fileformat.proto and osmformat.proto in the OSM PBF format.
const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;

function encodeMessage(writeFields) {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

const toDeltas = (values) => values.map((value, index) => value - (values[index - 1] ?? 0));
const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);

function encodeBlob(type, data) {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, data.length);
    pbf.writeBytesField(3, deflateSync(data));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeElement({ type, id, tags = {}, lat, lon, refs }, strings) {
  const toIndexes = (texts) => texts.map((text) => strings.indexOf(text));
  return encodeMessage((pbf) => {
    pbf.writePackedVarint(2, toIndexes(Object.keys(tags)));
    pbf.writePackedVarint(3, toIndexes(Object.values(tags)));
    if (type === "node") {
      pbf.writeSVarintField(1, id);
      pbf.writeSVarintField(8, toUnits(lat));
      pbf.writeSVarintField(9, toUnits(lon));
    } else {
      pbf.writeVarintField(1, id);
      pbf.writePackedSVarint(8, toDeltas(refs));
    }
  });
}

function encodeBlock(elements) {
  const strings = [
    "",
    ...new Set(elements.flatMap(({ tags = {} }) => Object.entries(tags).flat())),
  ];
  const stringTable = encodeMessage((pbf) => {
    for (const text of strings) pbf.writeStringField(1, text);
  });
  return encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeMessage(2, () => {
      for (const element of elements) {
        pbf.writeBytesField(element.type === "node" ? 1 : 3, encodeElement(element, strings));
      }
    });
  });
}

/** Returns the bytes of an .osm.pbf file with these nodes and ways. */
export function encodePbf(elements) {
  const header = encodeMessage((pbf) => pbf.writeStringField(4, "OsmSchema-V0.6"));
  const blobs = [encodeBlob("OSMHeader", header)];
  for (const type of ["node", "way"]) {
    const group = elements.filter((element) => element.type === type);
    for (let start = 0; start < group.length; start += ELEMENTS_PER_BLOCK) {
      blobs.push(
        encodeBlob("OSMData", encodeBlock(group.slice(start, start + ELEMENTS_PER_BLOCK))),
      );
    }
  }
  return Buffer.concat(blobs);
}
