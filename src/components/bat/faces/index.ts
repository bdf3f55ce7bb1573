import type { FaceId } from '../../../domain/settings/faceIds';
import type { BatFace } from '../batFace';
import { classic } from './classic';
import { count } from './count';
import { cub } from './cub';
import { luna } from './luna';
import { plush } from './plush';
import { zar } from './zar';

export const BAT_FACES: Record<FaceId, BatFace> = {
  classic,
  cub,
  plush,
  luna,
  count,
  zar,
};
