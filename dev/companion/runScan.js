// Runs scan.ts from a bundle that is rebuilt only after a source file has changed.
// Transpiling on every run would take longer than finding the window does.
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const BUNDLE_PATH = path.join(ROOT_DIRECTORY, 'build/companion/scan.cjs');
const INPUT_LIST_PATH = `${BUNDLE_PATH}.inputs`;

/** Without this, a module that lends one constant would load zod and every schema. */
const dropUnusedModulesPlugin = {
  name: 'drop-unused-modules',
  setup(build) {
    build.onResolve({ filter: /^\./ }, async request => {
      // `pluginData` marks this plugin's own call of `resolve`.
      if (request.pluginData) {
        return undefined;
      }
      const { kind, resolveDir } = request;
      const options = { kind, resolveDir, pluginData: true };
      const result = await build.resolve(request.path, options);
      return { ...result, sideEffects: false };
    });
  },
};

function getModificationTime(filePath) {
  return fs.statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? NaN;
}

function isBundleCurrent() {
  const builtAt = getModificationTime(BUNDLE_PATH);
  return (
    fs.existsSync(INPUT_LIST_PATH) &&
    fs
      .readFileSync(INPUT_LIST_PATH, 'utf8')
      .split('\n')
      .map(input => path.resolve(ROOT_DIRECTORY, input))
      .every(inputPath => getModificationTime(inputPath) < builtAt)
  );
}

/** Several scans can start at once, and none may read half a file. */
function writeAtomically(filePath, contents) {
  const temporaryPath = `${filePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, contents);
  fs.renameSync(temporaryPath, filePath);
}

async function buildBundle() {
  const { outputFiles, metafile } = await require('esbuild').build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/companion/scan.ts'],
    bundle: true,
    platform: 'node',
    packages: 'external',
    plugins: [dropUnusedModulesPlugin],
    metafile: true,
    write: false,
  });
  writeAtomically(BUNDLE_PATH, outputFiles[0].contents);
  writeAtomically(INPUT_LIST_PATH, Object.keys(metafile.inputs).join('\n'));
}

async function runScan() {
  if (!isBundleCurrent()) {
    await buildBundle();
  }
  require(BUNDLE_PATH);
}

void runScan();
