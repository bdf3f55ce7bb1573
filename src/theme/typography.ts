import { StyleSheet } from 'react-native';

export const TYPOGRAPHY = StyleSheet.create({
  countdown: { fontSize: 60, fontWeight: '700', letterSpacing: -1.5 },
  display: { fontSize: 28, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 18, fontWeight: '700' },
  body: { fontSize: 17 },
  row: { fontSize: 16 },
  note: { fontSize: 15 },
  section: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13 },
  tab: { fontSize: 11 },
});

export type TextVariant = keyof typeof TYPOGRAPHY;
