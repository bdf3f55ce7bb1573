export const FACE_IDS = ['classic'] as const;

export type FaceId = (typeof FACE_IDS)[number];
