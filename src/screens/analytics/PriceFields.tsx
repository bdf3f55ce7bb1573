import { useTranslation } from 'react-i18next';
import { FieldGrid } from '../../components/FieldGrid';
import { Footnote } from '../../components/Footnote';
import { TextField } from '../../components/TextField';
import { MAX_PRICE } from '../../domain/cost/modelPriceSchema';
import {
  MAX_MODEL_ID_LENGTH,
  OPTIONAL_TOKEN_KINDS,
  type PriceErrors,
  type PriceIdError,
} from '../../domain/cost/priceForm';
import type { TokenKind } from '../../domain/cost/tokenCost';
import type { PriceDraft } from './priceDraft';

type PriceFieldsProps = {
  draft: PriceDraft;
  idError: PriceIdError | null;
  priceErrors: PriceErrors;
  onChange: (draft: PriceDraft) => void;
};

export function PriceFields({
  draft,
  idError,
  priceErrors,
  onChange,
}: PriceFieldsProps) {
  const { t } = useTranslation();

  function renderPriceField(kind: TokenKind) {
    const error = priceErrors[kind];
    return (
      <TextField
        label={t(`analytics.prices.kinds.${kind}`)}
        placeholder={
          OPTIONAL_TOKEN_KINDS.includes(kind)
            ? t('analytics.prices.sameAsInput')
            : undefined
        }
        inputMode="decimal"
        selectTextOnFocus
        value={draft.priceTexts[kind]}
        onChangeText={text =>
          onChange({
            ...draft,
            priceTexts: { ...draft.priceTexts, [kind]: text },
          })
        }
        error={
          error &&
          t(`analytics.prices.priceErrors.${error}`, { max: MAX_PRICE })
        }
      />
    );
  }

  return (
    <>
      {draft.entry === null && (
        <TextField
          label={t('analytics.prices.modelId')}
          placeholder={t('analytics.prices.modelIdPlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          value={draft.idText}
          onChangeText={idText => onChange({ ...draft, idText })}
          error={
            idError &&
            t(`analytics.prices.idErrors.${idError}`, {
              max: MAX_MODEL_ID_LENGTH,
            })
          }
        />
      )}
      <Footnote>{t('analytics.prices.unit')}</Footnote>
      <FieldGrid>
        {renderPriceField('input')}
        {renderPriceField('output')}
      </FieldGrid>
      {renderPriceField('cacheRead')}
      <FieldGrid>
        {renderPriceField('cacheWrite5m')}
        {renderPriceField('cacheWrite1h')}
      </FieldGrid>
    </>
  );
}
