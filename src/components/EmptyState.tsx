import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type EmptyStateProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  description?: string;
}>;

/** Says why there is no content. `children` are the actions that lead on. */
export function EmptyState({
  icon,
  title,
  description,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={44} color="textMuted" />
      <AppText
        variant="body"
        color="textSecondary"
        isBold
        isCentered
        role="heading"
        style={styles.text}
      >
        {title}
      </AppText>
      {description !== undefined && (
        <AppText
          variant="note"
          color="textMuted"
          isCentered
          style={styles.text}
        >
          {description}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
  },
  text: { maxWidth: 320 },
  actions: { minWidth: 180, gap: 8, marginTop: 12 },
});
