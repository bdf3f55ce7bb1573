import path from 'node:path';
import { FACE_IDS } from '../../src/domain/settings/faceIds';
import {
  BAT_POSES,
  getBatImageNames,
} from '../../src/domain/widgets/batImageNames';

const ASSET_SET_PATTERN = /\.xcassets\/(?:.*\/)?([^/]+)\.(imageset|colorset)$/;

/** A literal passed to Image, Color, UIImage, NSImage or UIColor, or any literal that names a bat image. */
const ASSET_LITERAL_PATTERN =
  /\b(?:UI|NS)?(?:Image|Color)\((?:named: |decorative: )?"([^"\\]+)"|"(bat-[\w-]+)"/g;

function listPublishedImageNames(): string[] {
  return FACE_IDS.flatMap(faceId =>
    BAT_POSES.flatMap(pose => Object.values(getBatImageNames(faceId, pose))),
  );
}

/** Returns the names of the color sets, and of the image sets that hold an image. */
function listAssetNames(iosPaths: string[]): Set<string> {
  const imageDirectories = new Set(
    iosPaths
      .filter(iosPath => /\.(png|pdf|svg)$/.test(iosPath))
      .map(iosPath => path.posix.dirname(iosPath)),
  );
  return new Set(
    iosPaths.flatMap(iosPath => {
      const [, name, kind] = ASSET_SET_PATTERN.exec(iosPath) ?? [];
      return kind === 'colorset' || (name && imageDirectories.has(iosPath))
        ? [name]
        : [];
    }),
  );
}

/** Returns a problem for each image or color that TypeScript or Swift names and no asset catalog has. */
export function findMissingAssets(
  iosPaths: string[],
  swiftSources: string[],
): string[] {
  const assetNames = listAssetNames(iosPaths);
  const literalNames = swiftSources.flatMap(source =>
    [...source.matchAll(ASSET_LITERAL_PATTERN)].map(
      ([, argument, batName]) => argument ?? batName,
    ),
  );
  return [...new Set([...listPublishedImageNames(), ...literalNames])]
    .filter(name => !assetNames.has(name))
    .map(name => `No asset catalog contains "${name}"`);
}
