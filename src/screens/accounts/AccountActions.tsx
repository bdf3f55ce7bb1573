import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Account } from '../../domain/accounts/accountSchema';
import { useAppDispatch } from '../../hooks/useStore';
import { makeDefaultAccount } from '../../store/accounts/accountThunks';

type AccountActionsProps = {
  account: Account;
  isOnlyAccount: boolean;
  onDelete: () => void;
};

export function AccountActions({
  account: { id, isDefault },
  isOnlyAccount,
  onDelete,
}: AccountActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Card>
      <ListRow
        icon={isDefault ? 'star' : 'star-outline'}
        label={t(isDefault ? 'accounts.isDefault' : 'accounts.makeDefault')}
        description={t('accounts.defaultDescription')}
        onPress={isDefault ? undefined : () => dispatch(makeDefaultAccount(id))}
      />
      <ListRow
        icon="trash-outline"
        label={t('accounts.delete.action')}
        color={isOnlyAccount ? 'textMuted' : 'danger'}
        description={
          isOnlyAccount ? t('accounts.delete.lastAccount') : undefined
        }
        onPress={isOnlyAccount ? undefined : onDelete}
      />
    </Card>
  );
}
