import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { formatRate } from '../../domain/burn/formatRate';
import { MINUTE_MS } from '../../domain/time/durations';
import { formatAge } from '../../domain/time/formatTime';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useNow, useTimedSelector } from '../../hooks/useTimedSelector';
import {
  selectRunningBurn,
  type WindowBurn,
} from '../../store/analytics/analyticsSelectors';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { sheetOpened } from '../../store/ui/uiSlice';
import { GUTTER } from '../../theme/layout';
import { BurnChart } from './BurnChart';
import { describeBurn, type BurnDescription } from './describeBurn';

/** From this age, the card says how old its newest sample is. */
const OLD_SAMPLE_AGE_MS = 10 * MINUTE_MS;

export function BurnCard() {
  const { t } = useTranslation();
  const now = useNow();
  const timeFormat = useAppSelector(selectTimeFormat);
  const burn = useTimedSelector(selectRunningBurn);
  const description = burn && describeBurn(burn, { now, timeFormat, t });
  if (burn === null || description === null) {
    return <NotEnoughDataCard burn={burn} />;
  }
  const newestSample = burn.series.at(-1);
  return (
    <Card>
      <View style={styles.content}>
        <BurnFigures
          description={description}
          isVerdictTime={burn.forecast.kind === 'runs_out'}
        />
        {newestSample && <BurnChart burn={burn} now={now} />}
        <View accessible style={styles.captions}>
          <AppText variant="caption" color="textMuted">
            {description.caption}
          </AppText>
          {newestSample && now - newestSample.at >= OLD_SAMPLE_AGE_MS && (
            <AppText variant="caption" color="textMuted">
              {t('analytics.burn.lastReading', {
                age: formatAge(newestSample.at, now, t),
              })}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

function BurnFigures({
  description: { rate, verdictLabel, verdict, color },
  isVerdictTime,
}: {
  description: BurnDescription;
  isVerdictTime: boolean;
}) {
  const { t } = useTranslation();
  const { isLargeText } = useResponsiveLayout();
  return (
    <View style={isLargeText ? styles.stackedFigures : styles.figures}>
      <View accessible>
        <AppText variant="caption" color="textMuted">
          {t('analytics.burn.rate')}
        </AppText>
        <AppText variant="display" isTabular>
          {rate === null ? t('common.limit.unknown') : formatRate(rate)}
          {rate !== null && (
            <AppText variant="caption" color="textMuted" style={styles.unit}>
              {` ${t('analytics.burn.perHour')}`}
            </AppText>
          )}
        </AppText>
      </View>
      <View accessible style={!isLargeText && styles.verdict}>
        <AppText variant="caption" color="textMuted">
          {verdictLabel}
        </AppText>
        <AppText
          variant={isVerdictTime ? 'display' : 'title'}
          color={color}
          isTabular
          style={!isVerdictTime && styles.verdictWords}
        >
          {verdict}
        </AppText>
      </View>
    </View>
  );
}

function NotEnoughDataCard({ burn }: { burn: WindowBurn | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sampleReason = burn?.series.length ? 'oneSample' : 'noSample';
  const reason = burn === null ? 'noWindow' : sampleReason;
  return (
    <Card>
      <EmptyState
        icon="trending-up-outline"
        title={t('analytics.burn.notEnoughData.title')}
        description={t(`analytics.burn.notEnoughData.${reason}`)}
      >
        <Button
          label={t('analytics.burn.notEnoughData.paste')}
          icon="clipboard-outline"
          onPress={() => dispatch(sheetOpened({ name: 'pasteUsage' }))}
        />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: GUTTER },
  figures: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  stackedFigures: { gap: 8 },
  unit: { fontWeight: '600', letterSpacing: 0 },
  verdict: { flexShrink: 1, alignItems: 'flex-end' },
  verdictWords: { marginTop: 8 },
  captions: { gap: 2 },
});
