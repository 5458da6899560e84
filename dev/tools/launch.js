// Usage: node dev/tools/launch.js TOOL [ARGUMENT...]
// Bundles dev/tools/TOOL.ts in memory and runs it. tsx loads each of several hundred modules
// separately, including those that a tool does not use, which takes longer than an analysis.
const path = require('node:path');
const { compileFunction } = require('node:vm');

const { build } = require('esbuild');

async function launchTool(toolName) {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, `${toolName}.ts`)],
    bundle: true,
    platform: 'node',
    write: false,
  });
  compileFunction(outputFiles[0].text, ['require'])(require);
}

// Removing TOOL leaves the tool's own arguments at the indices that `parseArgs` reads.
const [toolName] = process.argv.splice(2, 1);
void launchTool(toolName);
