import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CircleButton } from '../../components/CircleButton';
import { NotificationsDeniedBanner } from '../../components/NotificationsDeniedBanner';
import { Screen } from '../../components/Screen';
import { POSE_BY_WINDOW_STATE } from '../../domain/usageWindow/windowState';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTimedSelector } from '../../hooks/useTimedSelector';
import { copyKickoffAndStart } from '../../store/queue/kickoffThunks';
import { selectQueuedItems } from '../../store/queue/queueSelectors';
import { sheetOpened } from '../../store/ui/uiSlice';
import {
  selectIsWeeklyOnly,
  selectModelPercents,
  selectWeekStatus,
} from '../../store/usageWindow/weekSelectors';
import {
  selectRunningWindow,
  selectUnendedWindow,
  selectWindowState,
} from '../../store/usageWindow/windowSelectors';
import { openStartSheet } from '../../store/usageWindow/windowThunks';
import { PlanResetRow } from '../planReset/PlanResetRow';
import { AccountTitle } from './AccountTitle';
import { BatStage } from './BatStage';
import { FocusChainCard } from './FocusChainCard';
import { HomeActions } from './HomeActions';
import { OtherAccountBanner } from './OtherAccountBanner';
import { UsageCard } from './UsageCard';
import { WeekHeadline } from './WeekHeadline';
import { WindowHeadline } from './WindowHeadline';

const TWO_COLUMN_MAX_WIDTH = 1000;

export function HomeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWide } = useResponsiveLayout();
  const gap = useIsShortScreen() ? 8 : 12;
  const windowState = useTimedSelector(selectWindowState);
  const usageWindow = useTimedSelector(selectUnendedWindow);
  const isRunning = useTimedSelector(selectRunningWindow) !== null;
  const week = useTimedSelector(selectWeekStatus);
  const hasModels = useTimedSelector(selectModelPercents).length > 0;
  const isWeeklyOnly = useAppSelector(selectIsWeeklyOnly);
  const hasWeek = week !== null || hasModels;
  const isWeekExhausted = week?.pct === 100;
  const isWeekLeading = week !== null && (isWeekExhausted || isWeeklyOnly);
  const pose = POSE_BY_WINDOW_STATE[windowState];
  const hasQueuedItems = useAppSelector(
    state => selectQueuedItems(state).length > 0,
  );
  const isWaitingForStart = !isRunning && !isWeekLeading;
  const hasKickoff = isWaitingForStart && hasQueuedItems;
  const isStartPrimary = isWaitingForStart && !hasQueuedItems;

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
        (usageWindow || hasWeek) && (
          <CircleButton
            icon="create-outline"
            label={t(
              usageWindow
                ? 'usageWindow.edit.title'
                : 'usageWindow.edit.titleWithoutWindow',
            )}
            onPress={() => dispatch(sheetOpened({ name: 'editWindow' }))}
          />
        )
      }
    >
      <NotificationsDeniedBanner />
      <OtherAccountBanner />
      <View style={[styles.columns, { gap }, isWide && styles.twoColumns]}>
        <View style={[styles.mascot, isWide && styles.column]}>
          <BatStage
            pose={pose}
            isDimmed={isWeekExhausted && pose !== 'asleep'}
          />
          {isWeekLeading ? (
            <WeekHeadline
              week={week}
              usageWindow={usageWindow}
              windowState={windowState}
            />
          ) : (
            <WindowHeadline
              usageWindow={usageWindow}
              windowState={windowState}
            />
          )}
        </View>
        <View style={[{ gap }, isWide && styles.column]}>
          {hasKickoff && (
            <Button
              label={t('queue.card.action')}
              icon="copy-outline"
              onPress={() => dispatch(copyKickoffAndStart())}
            />
          )}
          {isStartPrimary && (
            <Button
              label={t('home.start')}
              icon="play"
              onPress={() => dispatch(openStartSheet())}
            />
          )}
          <UsageCard usageWindow={usageWindow} hasWeek={hasWeek} />
          <HomeActions hasStart={!isStartPrimary} />
          <FocusChainCard />
          {isStartPrimary && (
            <Card>
              <PlanResetRow />
            </Card>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1 },
  twoColumns: { flexDirection: 'row', gap: 32 },
  column: { flex: 1, justifyContent: 'center' },
  mascot: { flexGrow: 1, justifyContent: 'center' },
});
