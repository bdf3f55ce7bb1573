const FREE_FACE_IDS = ['classic', 'cub'] as const;
export const PRO_FACE_IDS = ['plush', 'luna', 'count', 'zar'] as const;
export const FACE_IDS = [...FREE_FACE_IDS, ...PRO_FACE_IDS] as const;

export type FaceId = (typeof FACE_IDS)[number];

export function isProFace(faceId: FaceId): boolean {
  return PRO_FACE_IDS.some(proFaceId => proFaceId === faceId);
}
