export const faces = {
  title: 'Faces',
  names: {
    classic: 'Classic',
    cub: 'Cub',
    plush: 'Plush',
    luna: 'Luna',
    count: 'Count',
    zar: 'Zar',
  },
  lockedLabel: '{{name}}, needs Pro',
  previewPose: 'Preview pose',
} as const;
