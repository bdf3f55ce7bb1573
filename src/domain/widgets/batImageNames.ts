import type { FaceId } from '../settings/faceIds';
import type { BatPose } from '../usageWindow/windowState';
import type { BatArtwork } from './displaySchemas';

export const BAT_POSES: readonly BatPose[] = ['asleep', 'stirring', 'awake'];

export type BatImageNames = Pick<
  BatArtwork,
  'imageName' | 'smallImageName' | 'glyphName' | 'smallGlyphName'
>;

/** Returns the names in ios/Shared/Artwork/Artwork.xcassets. */
export function getBatImageNames(faceId: FaceId, pose: BatPose): BatImageNames {
  const imageName = `bat-${faceId}-${pose}`;
  return {
    imageName,
    smallImageName: `${imageName}-small`,
    glyphName: `${imageName}-glyph`,
    smallGlyphName: `${imageName}-glyph-small`,
  };
}
