import type { FaceId } from '../../../domain/settings/settingsSchema';
import type { BatFace } from '../batFace';
import { classic } from './classic';

export const BAT_FACES: Record<FaceId, BatFace> = { classic };
