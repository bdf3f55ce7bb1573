import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { TextField } from '../../components/TextField';
import {
  getAccountNameError,
  MAX_ACCOUNT_NAME_LENGTH,
} from '../../domain/accounts/accountName';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAccounts } from '../../store/accounts/accountSelectors';
import { saveAccount } from '../../store/accounts/accountThunks';
import { AccountActions } from './AccountActions';

/** The form's content. `accountId` is null for a new account. */
type Draft = { accountId: string | null; name: string; isSubmitted?: boolean };

/** The list of accounts, and in its place the form of one. Both return the same Sheet, so it stays presented. */
export function AccountsSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectAccounts);
  const [draft, setDraft] = useState<Draft | null>(null);
  const editedAccount = accounts.find(({ id }) => id === draft?.accountId);

  // The form closes when its account is deleted, here or on another device.
  if (draft === null || (draft.accountId !== null && !editedAccount)) {
    return (
      <Sheet
        title={t('accounts.title')}
        footer={
          <Button
            label={t('accounts.add')}
            icon="add"
            onPress={() => setDraft({ accountId: null, name: '' })}
          />
        }
      >
        <Card>
          {accounts.map(({ id, name, isDefault }) => (
            <ListRow
              key={id}
              icon="person-circle-outline"
              label={name}
              value={isDefault ? t('accounts.default') : undefined}
              hasDisclosure
              onPress={() => setDraft({ accountId: id, name })}
            />
          ))}
        </Card>
        <Footnote>{t('accounts.description')}</Footnote>
      </Sheet>
    );
  }

  const nameError = getAccountNameError(draft.name, accounts, draft.accountId);
  const errorMessage =
    nameError !== null && (draft.isSubmitted || nameError === 'tooLong')
      ? t(`accounts.nameError.${nameError}`, {
          maxLength: MAX_ACCOUNT_NAME_LENGTH,
        })
      : null;

  const handleSave = (): void => {
    if (nameError === null) {
      dispatch(saveAccount(draft.accountId, draft.name));
      setDraft(null);
    } else {
      setDraft({ ...draft, isSubmitted: true });
    }
  };

  return (
    <Sheet
      title={t(editedAccount ? 'accounts.edit' : 'accounts.add')}
      hasUnsavedChanges={draft.name !== (editedAccount?.name ?? '')}
      onBack={() => setDraft(null)}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <TextField
        label={t('accounts.name')}
        placeholder={t('accounts.namePlaceholder')}
        value={draft.name}
        error={errorMessage}
        autoFocus={!editedAccount}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={name => setDraft({ ...draft, name })}
        onSubmitEditing={handleSave}
      />
      {editedAccount ? (
        <AccountActions
          account={editedAccount}
          isOnlyAccount={accounts.length === 1}
        />
      ) : (
        <Footnote>{t('accounts.nameHint')}</Footnote>
      )}
    </Sheet>
  );
}
