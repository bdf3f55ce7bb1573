import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ConfirmationPrompt } from '../../components/sheet/ConfirmationPrompt';

type DeletePricesCardProps = {
  scope: 'edited' | 'added' | 'all';
  onConfirm: () => void;
};

/** Deletes prices that the user entered, after a confirmation. */
export function DeletePricesCard({ scope, onConfirm }: DeletePricesCardProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t(`analytics.prices.delete.${scope}.label`);
  return (
    <Card>
      {isConfirming ? (
        <ConfirmationPrompt
          title={t(`analytics.prices.delete.${scope}.title`)}
          description={t(`analytics.prices.delete.${scope}.description`)}
          confirmLabel={label}
          onConfirm={onConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      ) : (
        <ListRow
          icon={scope === 'added' ? 'trash-outline' : 'refresh-outline'}
          color="danger"
          label={label}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </Card>
  );
}
