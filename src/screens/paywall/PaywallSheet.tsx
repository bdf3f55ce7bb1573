import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StillBat } from '../../components/bat/StillBat';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { PRO_FACE_IDS } from '../../domain/settings/faceIds';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { PaywallActions } from './PaywallActions';

const FEATURES = [
  { name: 'focus', icon: 'timer-outline' },
  { name: 'burn', icon: 'flame-outline' },
  { name: 'accounts', icon: 'people-outline' },
  { name: 'sync', icon: 'cloud-outline' },
  { name: 'cost', icon: 'stats-chart-outline' },
] as const satisfies { name: string; icon: IconName }[];

export function PaywallSheet() {
  const { t } = useTranslation();
  const { isWide } = useResponsiveLayout();
  return (
    <Sheet title={t('pro.title')} footer={<PaywallActions />}>
      <View
        accessible
        role="img"
        aria-label={t('pro.bats')}
        style={styles.bats}
      >
        {PRO_FACE_IDS.map(faceId => (
          <View key={faceId} style={styles.bat}>
            <StillBat faceId={faceId} pose="awake" width={isWide ? 128 : 82} />
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.4}
            >
              {t(`faces.names.${faceId}`)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.terms}>
        <AppText variant="title" isCentered>
          {t('pro.terms')}
        </AppText>
        <AppText variant="note" color="textMuted" isCentered>
          {t('pro.devices')}
        </AppText>
      </View>
      <Card>
        {FEATURES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            label={t(`pro.features.${name}.title`)}
            description={t(`pro.features.${name}.description`)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bats: { flexDirection: 'row' },
  bat: { flex: 1, alignItems: 'center' },
  terms: { gap: 4, paddingHorizontal: 12, paddingVertical: 4 },
});
