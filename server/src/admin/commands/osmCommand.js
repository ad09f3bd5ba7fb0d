import { importOsm } from "../../routing/importOsm.js";
import { formatCounts } from "./formatCounts.js";
import { getRequiredVariable, resolveInputFile } from "./inputs.js";
import { withProgressBar } from "./withProgressBar.js";

/** @param {import("commander").Command} program */
export function addOsmCommand(program) {
  program
    .command("import-osm")
    .description("replace the walk graph")
    .argument("<file>", "OpenStreetMap extract (.osm.pbf)", resolveInputFile)
    .action(async (inputPath) => {
      const outputPath = getRequiredVariable("WALK_GRAPH_PATH");
      const { wayCount, vertexCount, edgeCount } = await withProgressBar((onProgress) =>
        importOsm({
          inputPath,
          outputPath,
          onProgress: (fraction) => onProgress("Importing", fraction),
        }),
      );
      const counts = formatCounts({ ways: wayCount, vertices: vertexCount, edges: edgeCount });
      console.log(`Walk graph written to ${outputPath}: ${counts}.`);
    });
}
