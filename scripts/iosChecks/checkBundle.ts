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
