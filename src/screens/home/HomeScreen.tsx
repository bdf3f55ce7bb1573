import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircleButton } from '../../components/CircleButton';
import { NotificationsDeniedBanner } from '../../components/NotificationsDeniedBanner';
import { Screen } from '../../components/Screen';
import { POSE_BY_WINDOW_STATE } from '../../domain/usageWindow/windowState';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppDispatch } from '../../hooks/useStore';
import { useTimedSelector } from '../../hooks/useTimedSelector';
import { sheetOpened } from '../../store/ui/uiSlice';
import {
  selectRunningWindow,
  selectWindowState,
} from '../../store/usageWindow/windowSelectors';
import { AccountTitle } from './AccountTitle';
import { BatStage } from './BatStage';
import { FocusChainCard } from './FocusChainCard';
import { HomeActions } from './HomeActions';
import { KickoffCard } from './KickoffCard';
import { UsageCard } from './UsageCard';
import { WindowHeadline } from './WindowHeadline';

const TWO_COLUMN_MAX_WIDTH = 1000;

export function HomeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide } = useResponsiveLayout();
  const windowState = useTimedSelector(selectWindowState);
  const runningWindow = useTimedSelector(selectRunningWindow);

  return (
    <Screen
      title={<AccountTitle />}
      maxWidth={TWO_COLUMN_MAX_WIDTH}
      leftButton={
        <CircleButton
          icon="color-palette-outline"
          label={t('home.faces')}
          onPress={() => dispatch(sheetOpened({ name: 'faces' }))}
        />
      }
      rightButton={
        runningWindow && (
          <CircleButton
            icon="create-outline"
            label={t('usageWindow.edit.title')}
            onPress={() => dispatch(sheetOpened({ name: 'editWindow' }))}
          />
        )
      }
    >
      <NotificationsDeniedBanner />
      <View style={[styles.columns, isWide && styles.twoColumns]}>
        <View style={[styles.mascot, isWide && styles.column]}>
          <BatStage pose={POSE_BY_WINDOW_STATE[windowState]} />
          <WindowHeadline windowState={windowState} />
        </View>
        <View style={[styles.details, isWide && styles.column]}>
          {runningWindow && <UsageCard usageWindow={runningWindow} />}
          {runningWindow === null && <KickoffCard />}
          <HomeActions isStartPrimary={runningWindow === null} />
          <FocusChainCard />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, gap: 12 },
  twoColumns: { flexDirection: 'row', gap: 32 },
  column: { flex: 1, justifyContent: 'center' },
  mascot: { flexGrow: 1, justifyContent: 'center' },
  details: { gap: 12 },
});
