import type { FaceId } from '../../../domain/settings/faceIds';
import type { BatFace } from '../batFace';
import { classic } from './classic';

export const BAT_FACES: Record<FaceId, BatFace> = { classic };
