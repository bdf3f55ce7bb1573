import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ConfirmationPrompt } from '../../components/sheet/ConfirmationPrompt';
import type { Account } from '../../domain/accounts/accountSchema';
import { useAppDispatch } from '../../hooks/useStore';
import {
  deleteAccount,
  makeDefaultAccount,
} from '../../store/accounts/accountThunks';

type AccountActionsProps = { account: Account; isOnlyAccount: boolean };

/** Make default, and Delete with its confirmation. */
export function AccountActions({
  account,
  isOnlyAccount,
}: AccountActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (isConfirmingDeletion) {
    return (
      <Card>
        <ConfirmationPrompt
          title={t('accounts.delete.title', { name: account.name })}
          description={t('accounts.delete.description')}
          confirmLabel={t('accounts.delete.confirm')}
          onConfirm={() => dispatch(deleteAccount(account.id))}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        icon={account.isDefault ? 'star' : 'star-outline'}
        label={t(
          account.isDefault ? 'accounts.isDefault' : 'accounts.makeDefault',
        )}
        description={t('accounts.defaultDescription')}
        onPress={
          account.isDefault
            ? undefined
            : () => dispatch(makeDefaultAccount(account.id))
        }
      />
      <ListRow
        icon="trash-outline"
        label={t('accounts.delete.action')}
        color={isOnlyAccount ? 'textMuted' : 'danger'}
        description={
          isOnlyAccount ? t('accounts.delete.lastAccount') : undefined
        }
        onPress={
          isOnlyAccount ? undefined : () => setIsConfirmingDeletion(true)
        }
      />
    </Card>
  );
}
