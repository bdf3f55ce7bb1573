import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/sheet/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAccounts } from '../../store/accounts/accountSelectors';
import { openAccounts } from '../../store/accounts/accountThunks';
import { AccountStatusRow } from './AccountStatusRow';

export function AccountSwitcherSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectAccounts);
  return (
    <Sheet
      title={t('accounts.switcher.title')}
      footer={
        <Button
          label={t('accounts.switcher.manage')}
          variant="secondary"
          onPress={() => dispatch(openAccounts())}
        />
      }
    >
      <View role="radiogroup" aria-label={t('accounts.title')}>
        <Card>
          {accounts.map(account => (
            <AccountStatusRow key={account.id} account={account} />
          ))}
        </Card>
      </View>
    </Sheet>
  );
}
