import path from 'node:path';

const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e|scripts|node_modules\/react-native-web)\//;

/** Returns a problem for each source of the production bundle that must not ship. */
export function findForbiddenSources(
  sourcePaths: string[],
  projectDirectory: string,
): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectDirectory, sourcePath))
    .filter(sourcePath => FORBIDDEN_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `The production bundle contains ${sourcePath}`);
}

const MAX_BYTECODE_BYTES = 5_500_000;

/** Returns a problem if the Hermes bytecode, `byteCount` bytes long, is over its budget. */
export function findBytecodeSizeProblems(byteCount: number): string[] {
  return byteCount < MAX_BYTECODE_BYTES
    ? []
    : [
        `The Hermes bytecode has ${byteCount} bytes; it must stay under ${MAX_BYTECODE_BYTES}`,
      ];
}
