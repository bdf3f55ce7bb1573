import { isProFace, type FaceId } from '../../domain/settings/faceIds';
import { selectSettings } from '../settings/settingsSelectors';
import type { RootState } from '../storeTypes';
import { selectIsPro } from './proSlice';

export function selectIsFaceLocked(state: RootState, faceId: FaceId): boolean {
  return isProFace(faceId) && !selectIsPro(state);
}

/** The face to draw. A locked face stays stored, so a restore brings it back. */
export function selectFaceId(state: RootState): FaceId {
  const { faceId } = selectSettings(state);
  return selectIsFaceLocked(state, faceId) ? 'classic' : faceId;
}
