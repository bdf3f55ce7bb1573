export const faces = {} as const;
