export const accounts = {
  switcher: { open: 'Switch account, {{name}} selected' },
} as const;
