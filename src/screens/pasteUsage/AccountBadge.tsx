import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useAppSelector } from '../../hooks/useStore';
import { selectCurrentAccount } from '../../store/accounts/accountSelectors';
import type { Colors } from '../../theme/colors';
import { PILL_RADIUS } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';

/** Names the account that a paste is saved to. */
export function AccountBadge() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const name = useAppSelector(state => selectCurrentAccount(state).name);
  return (
    <View
      accessible
      aria-label={t('paste.account', { name })}
      style={styles.badge}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </AppText>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    badge: {
      maxWidth: '36%',
      paddingHorizontal: 12,
      paddingVertical: 6,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.surfaceMuted,
    },
  });
}
