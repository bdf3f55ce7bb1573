import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectAccounts,
  selectCurrentAccount,
} from '../../store/accounts/accountSelectors';
import { sheetOpened } from '../../store/ui/uiSlice';
import { MIN_TOUCH_SIZE } from '../../theme/layout';

const TITLE_PROPS = {
  variant: 'title',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.4,
} as const;

/** Home's title: the app's name, or with several accounts a button that opens the switcher. */
export function AccountTitle() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accountCount = useAppSelector(state => selectAccounts(state).length);
  const name = useAppSelector(state => selectCurrentAccount(state).name);

  if (accountCount === 1) {
    return (
      <AppText {...TITLE_PROPS} role="heading">
        {t('common.appName')}
      </AppText>
    );
  }
  return (
    <SpringPressable
      aria-label={t('accounts.switcher.open', { name })}
      onPress={() => dispatch(sheetOpened({ name: 'accountSwitcher' }))}
      style={styles.button}
    >
      <AppText {...TITLE_PROPS}>{name}</AppText>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
  },
});
