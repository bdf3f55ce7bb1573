import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

/** A muted explanation above or below a Card, aligned with section titles. */
export function Footnote({ children }: Pick<AppTextProps, 'children'>) {
  return (
    <AppText variant="caption" color="textMuted" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: 4 } });
