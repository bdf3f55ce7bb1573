import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { openPairing } from '../../store/pairing/pairingThunks';
import { selectIsPro } from '../../store/pro/proSlice';
import { PairedMacCard } from '../pairing/PairedMacCard';

export function CompanionSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const { macs, error } = useAppSelector(state => state.pairing);
  const hasMacs = macs !== null && macs.length > 0;

  function getDescription(): string | undefined {
    if (error?.kind === 'wrong_code') {
      return t('pairing.status.notPairedWrongCode');
    }
    return macs?.length === 0 ? t('pairing.status.notPaired') : undefined;
  }

  return (
    <Section title={t('pairing.title')} footnote={t('pairing.footnote')}>
      {macs?.map(mac => (
        <PairedMacCard key={mac.macId} mac={mac} />
      ))}
      <Card>
        <ListRow
          icon="laptop-outline"
          value={isPro ? undefined : t('pro.badge')}
          label={t(hasMacs ? 'pairing.pairAnother' : 'pairing.pair')}
          description={getDescription()}
          hasDisclosure
          onPress={() => dispatch(openPairing())}
        />
      </Card>
    </Section>
  );
}
