import {
  getObjectPath,
  getTargetPaths,
  type XcodeObjects,
} from './xcodeProject';

const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
const SOURCE_PATTERN = /\.(swift|mm?)$/;
const FILE_OBJECT_TYPES = [
  'PBXFileReference',
  'PBXFileSystemSynchronizedRootGroup',
];

/** Returns a problem for each id without an object, and each file reference without a file. */
export function findDanglingReferences(
  objects: XcodeObjects,
  iosPaths: string[],
): string[] {
  const missingIds = [
    ...new Set(JSON.stringify(objects).match(OBJECT_ID_PATTERN)),
  ].filter(id => !(id in objects));
  const missingPaths = Object.keys(objects)
    .filter(
      id =>
        FILE_OBJECT_TYPES.includes(objects[id].isa) &&
        objects[id].sourceTree === '<group>',
    )
    .map(id => getObjectPath(objects, id))
    .filter(
      filePath => !filePath.startsWith('Pods/') && !iosPaths.includes(filePath),
    );
  return [
    ...missingIds.map(id => `Object ${id} is referenced but not defined`),
    ...missingPaths.map(
      filePath => `${filePath} is referenced but does not exist`,
    ),
  ];
}

export function findSourcesWithoutTarget(
  objects: XcodeObjects,
  iosPaths: string[],
): string[] {
  const builtPaths = Object.values(objects)
    .filter(object => object.isa === 'PBXNativeTarget')
    .flatMap(target => getTargetPaths(objects, target, iosPaths));
  return iosPaths
    .filter(
      iosPath => SOURCE_PATTERN.test(iosPath) && !builtPaths.includes(iosPath),
    )
    .map(iosPath => `${iosPath} belongs to no target`);
}
