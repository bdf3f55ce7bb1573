import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ConfirmationPrompt } from '../../components/sheet/ConfirmationPrompt';
import {
  getMacStatus,
  type MacStatus,
  type PairedMac,
} from '../../domain/pairing/pairedMacs';
import { formatAge } from '../../domain/time/formatTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';
import { openPairing, unpairMac } from '../../store/pairing/pairingThunks';
import { selectIsPro } from '../../store/pro/proSlice';
import { selectIsSyncEnabled } from '../../store/sync/syncSelectors';

function describeStatus(
  { state, lastHeardAt }: MacStatus,
  now: number,
  t: TFunction,
): string {
  if (state === 'wrong_code') {
    return t('pairing.status.wrongCode');
  }
  const summary =
    lastHeardAt === null
      ? t('pairing.status.neverHeard')
      : t(`pairing.status.${state}`, { age: formatAge(lastHeardAt, now, t) });
  return state === 'silent'
    ? `${summary}\n${t('pairing.status.silentAdvice')}`
    : summary;
}

export function PairedMacCard({ mac }: { mac: PairedMac }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const isPro = useAppSelector(selectIsPro);
  const isSyncOn = useAppSelector(selectIsSyncEnabled);
  const reports = useAppSelector(state => state.tables.desktopReports);
  const [isConfirming, setIsConfirming] = useState(false);
  const status = getMacStatus(reports, mac, now);
  const isHealthy = isSyncOn && status.state === 'paired';
  const pausedDescription = t(
    isPro ? 'pairing.status.syncOff' : 'pairing.status.withoutPro',
  );

  return (
    <Card>
      <View accessible role="status">
        <ListRow
          icon={isHealthy ? 'laptop-outline' : 'warning-outline'}
          iconColor={isHealthy ? 'success' : 'warning'}
          label={status.name}
          labelLineCount={2}
          description={
            isSyncOn ? describeStatus(status, now, t) : pausedDescription
          }
        />
      </View>
      {isSyncOn && status.state === 'wrong_code' && (
        <ListRow
          icon="keypad-outline"
          label={t('pairing.enterNewCode')}
          hasDisclosure
          onPress={() => dispatch(openPairing())}
        />
      )}
      {isConfirming ? (
        <ConfirmationPrompt
          title={t('pairing.unpair.title', { name: status.name })}
          description={t('pairing.unpair.description')}
          confirmLabel={t('pairing.unpair.confirm')}
          onConfirm={() => dispatch(unpairMac(mac.macId))}
          onCancel={() => setIsConfirming(false)}
        />
      ) : (
        <ListRow
          icon="unlink-outline"
          color="danger"
          label={t('pairing.unpair.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </Card>
  );
}
