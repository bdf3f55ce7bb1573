import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { MAX_PRICE } from '../../domain/cost/modelPriceSchema';
import {
  MAX_MODEL_ID_LENGTH,
  OPTIONAL_TOKEN_KINDS,
  type PriceErrors,
  type PriceIdError,
} from '../../domain/cost/priceForm';
import { TOKEN_KINDS, type TokenKind } from '../../domain/cost/tokenCost';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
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
  const { isLargeText } = useResponsiveLayout();

  function renderPriceField(kind: TokenKind) {
    const error = priceErrors[kind];
    const isFullWidth = isLargeText || kind === 'cacheRead';
    return (
      <View key={kind} style={isFullWidth ? styles.fullWidth : styles.half}>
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
      </View>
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
      <AppText variant="caption" color="textMuted" style={styles.unit}>
        {t('analytics.prices.unit')}
      </AppText>
      <View style={styles.grid}>{TOKEN_KINDS.map(renderPriceField)}</View>
    </>
  );
}

const styles = StyleSheet.create({
  unit: { paddingHorizontal: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  fullWidth: { width: '100%' },
  half: { flexBasis: '40%', flexGrow: 1 },
});
