const light = {
  background: '#f9fafb',
  surface: '#ffffff',
  surfaceMuted: '#f3f4f6',
  border: '#e5e7eb',
  text: '#111827',
  textSecondary: '#374151',
  textMuted: '#636a77',
  primary: '#0f172a',
  onPrimary: '#ffffff',
  accent: '#5563d9',
  warning: '#a84d08',
  danger: '#c81e1e',
  success: '#0a7b0a',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#101010',
  surface: '#1f1f1f',
  surfaceMuted: '#2c2c2e',
  border: '#333338',
  text: '#f3f4f6',
  textSecondary: '#d1d5db',
  textMuted: '#9ca3af',
  primary: '#e2e8f0',
  onPrimary: '#0f172a',
  accent: '#818cf8',
  warning: '#fbbf24',
  danger: '#f87171',
  success: '#4ade80',
};

export const COLORS = { light, dark };
