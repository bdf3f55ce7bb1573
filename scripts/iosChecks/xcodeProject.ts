import { parse } from '@bacons/xcode/json';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export type XcodeObject = { isa: string } & Record<string, unknown>;

/** The objects of project.pbxproj by id. */
export type XcodeObjects = Record<string, XcodeObject>;

const GENERATED_DIRECTORY_PATTERN = /^(Pods|build)\//;

export function readIosFile(iosPath: string): string {
  return readFileSync(`ios/${iosPath}`, 'utf8');
}

export function readXcodeObjects(): XcodeObjects {
  return parse(readIosFile('Batnap.xcodeproj/project.pbxproj'))
    .objects as unknown as XcodeObjects;
}

/** Returns the paths below ios/, relative to it, without build output. */
export function listIosPaths(): string[] {
  return readdirSync('ios', { recursive: true, encoding: 'utf8' }).filter(
    filePath => !GENERATED_DIRECTORY_PATTERN.test(filePath),
  );
}

export function getIds(object: XcodeObject, key: string): string[] {
  return (object[key] as string[] | undefined) ?? [];
}

/** Returns the path of the file or group `id`, relative to ios/. */
export function getObjectPath(objects: XcodeObjects, id: string): string {
  const parentId = Object.keys(objects).find(candidateId =>
    getIds(objects[candidateId], 'children').includes(id),
  );
  const parentPath =
    parentId === undefined ? '' : getObjectPath(objects, parentId);
  return path.posix.join(parentPath, String(objects[id].path ?? ''));
}

/** Returns those of `iosPaths` that `target` builds, through a build phase or a synchronized group. */
export function getTargetPaths(
  objects: XcodeObjects,
  target: XcodeObject,
  iosPaths: string[],
): string[] {
  const directories = getIds(target, 'fileSystemSynchronizedGroups').map(
    id => `${getObjectPath(objects, id)}/`,
  );
  const filePaths = getIds(target, 'buildPhases')
    .flatMap(id => getIds(objects[id], 'files'))
    .map(id => getObjectPath(objects, String(objects[id].fileRef)));
  return iosPaths.filter(
    iosPath =>
      filePaths.includes(iosPath) ||
      directories.some(directory => iosPath.startsWith(directory)),
  );
}
