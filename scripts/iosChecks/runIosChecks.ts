// Runs every check of the iOS build that needs no Xcode. Arguments select checks by name.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { codegenConfig, version } from '../../package.json';
import { findMissingAssets } from './checkAssetNames';
import { findBytecodeSizeProblems, findForbiddenSources } from './checkBundle';
import { findCodableMismatches } from './checkCodableFields';
import { findMissingSelectors } from './checkNativeAdapters';
import { createSwiftParser, findSwiftSyntaxErrors } from './checkSwiftSyntax';
import { findTargetProblems } from './checkTargets';
import {
  findDanglingReferences,
  findSourcesWithoutTarget,
} from './checkXcodeProject';
import { readTargets } from './readTargets';
import { listIosPaths, readIosFile, readXcodeObjects } from './xcodeProject';

const OUTPUT_DIRECTORY = 'build/ios';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/main.jsbundle`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/main.hbc`;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

const iosPaths = listIosPaths();
const swiftPaths = iosPaths.filter(iosPath => iosPath.endsWith('.swift'));

function runReactNative(...parameters: string[]): void {
  execFileSync('npx', ['react-native', ...parameters, '--platform', 'ios'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkBundle(): string[] {
  runReactNative(
    'bundle',
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    BUNDLE_PATH,
    '--sourcemap-output',
    `${BUNDLE_PATH}.map`,
  );
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    BYTECODE_PATH,
    BUNDLE_PATH,
  ]);
  return [
    ...findForbiddenSources(
      JSON.parse(readFileSync(`${BUNDLE_PATH}.map`, 'utf8')).sources,
      process.cwd(),
    ),
    ...findBytecodeSizeProblems(statSync(BYTECODE_PATH).size),
  ];
}

function checkAdapters(): string[] {
  const { name, ios } = codegenConfig;
  runReactNative('codegen', '--outputPath', OUTPUT_DIRECTORY);
  const specHeader = readFileSync(
    `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen/${name}/${name}.h`,
    'utf8',
  );
  return findMissingSelectors(
    specHeader,
    iosPaths.filter(iosPath => iosPath.endsWith('.mm')).map(readIosFile),
    ios.modulesProvider,
  );
}

async function checkSwift(): Promise<string[]> {
  const parser = await createSwiftParser();
  return swiftPaths.flatMap(iosPath =>
    findSwiftSyntaxErrors(parser, iosPath, readIosFile(iosPath)),
  );
}

function checkProject(): string[] {
  const objects = readXcodeObjects();
  return [
    ...findDanglingReferences(objects, iosPaths),
    ...findSourcesWithoutTarget(objects, iosPaths),
    ...findTargetProblems(readTargets(objects, iosPaths), version),
  ];
}

const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  project: checkProject,
  swift: checkSwift,
  codable: async () =>
    findCodableMismatches(
      await createSwiftParser(),
      swiftPaths.map(readIosFile),
    ),
  assets: () => findMissingAssets(iosPaths, swiftPaths.map(readIosFile)),
  adapters: checkAdapters,
  bundle: checkBundle,
};

async function runIosChecks(names: string[]): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const name of names.length > 0 ? names : Object.keys(CHECKS)) {
    const problems = await CHECKS[name]();
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    for (const problem of problems) {
      console.error(`  ${problem}`);
      process.exitCode = 1;
    }
  }
}

runIosChecks(process.argv.slice(2));
