import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { parseNewPriceId, parsePriceTexts } from '../../domain/cost/priceForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectModelPrices } from '../../store/analytics/analyticsSelectors';
import { deleteUserPrice, savePrices } from '../../store/analytics/priceThunks';
import { DeletePricesCard } from './DeletePricesCard';
import { formatPriceName } from './formatPriceName';
import {
  createPriceDraft,
  isDraftChanged,
  type PriceDraft,
} from './priceDraft';
import { PriceFields } from './PriceFields';
import { PriceList } from './PriceList';

/** Shows the price list, or the form of one model. Both return the same Sheet, so it stays open. */
export function PricesSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const userPrices = useAppSelector(selectModelPrices);
  const [draft, setDraft] = useState<PriceDraft | null>(null);

  if (draft === null) {
    return (
      <Sheet
        title={t('analytics.prices.title')}
        footer={
          <Button
            label={t('analytics.prices.add')}
            icon="add"
            onPress={() => setDraft(createPriceDraft(null))}
          />
        }
      >
        <PriceList onEdit={entry => setDraft(createPriceDraft(entry))} />
      </Sheet>
    );
  }

  const { entry, isSubmitted } = draft;
  const idResult = entry
    ? { ok: true as const, priceId: entry.priceId }
    : parseNewPriceId(draft.idText, userPrices);
  const pricesResult = parsePriceTexts(draft.priceTexts);

  const handleSave = (): void => {
    if (idResult.ok && pricesResult.ok) {
      dispatch(savePrices(idResult.priceId, pricesResult.prices));
      setDraft(null);
    } else {
      setDraft({ ...draft, isSubmitted: true });
    }
  };

  const handleDelete = (priceId: string): void => {
    dispatch(deleteUserPrice(priceId));
    setDraft(null);
  };

  return (
    <Sheet
      title={
        entry ? formatPriceName(entry.priceId, t) : t('analytics.prices.add')
      }
      hasUnsavedChanges={isDraftChanged(draft)}
      onBack={() => setDraft(null)}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <PriceFields
        draft={draft}
        idError={isSubmitted && !idResult.ok ? idResult.error : null}
        priceErrors={isSubmitted && !pricesResult.ok ? pricesResult.errors : {}}
        onChange={setDraft}
      />
      {(entry?.status === 'edited' || entry?.status === 'added') && (
        <DeletePricesCard
          scope={entry.status}
          onConfirm={() => handleDelete(entry.priceId)}
        />
      )}
    </Sheet>
  );
}
