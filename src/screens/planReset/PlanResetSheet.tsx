import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineMessage } from '../../components/InlineMessage';
import { ListRow } from '../../components/ListRow';
import { NotificationsDeniedBanner } from '../../components/NotificationsDeniedBanner';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheet/Sheet';
import { TimePicker } from '../../components/TimePicker';
import {
  canStartWindow,
  createPlanSchedule,
  getPlanReminders,
  type PlanChoice,
} from '../../domain/resetPlan/resetPlans';
import { formatClockTime, formatDayTime } from '../../domain/time/formatTime';
import { getTimeOfDay } from '../../domain/time/timeOfDay';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';
import { selectCurrentAccount } from '../../store/accounts/accountSelectors';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { selectResetPlan } from '../../store/usageWindow/weekSelectors';
import {
  removeResetPlan,
  saveResetPlan,
} from '../../store/usageWindow/weekThunks';
import { WeekdayPicker } from './WeekdayPicker';

const DEFAULT_CHOICE: PlanChoice = { hour: 13, minute: 0, weekdays: [] };

export function PlanResetSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const timeFormat = useAppSelector(selectTimeFormat);
  const { timeZone } = timeFormat;
  // The form keeps showing the plan that it opened with, also after Save or Remove.
  const [savedPlan] = useState(
    useAppSelector(state => selectResetPlan(state, now)),
  );
  const { hour, minute, weekdays } = savedPlan ?? DEFAULT_CHOICE;
  const [editedChoice, setChoice] = useState<PlanChoice | null>(null);
  const choice = editedChoice ?? { hour, minute, weekdays };
  const [{ remindAt, resetsAt }] = getPlanReminders(
    createPlanSchedule(choice, now, timeZone),
    now,
    timeZone,
  );
  const isSkipped = useAppSelector(
    state =>
      !canStartWindow(state.tables, selectCurrentAccount(state).id, remindAt),
  );

  return (
    <Sheet
      title={t('week.plan.title')}
      hasUnsavedChanges={editedChoice !== null}
      footer={
        <Button
          label={t('week.plan.save')}
          onPress={() => dispatch(saveResetPlan(choice))}
        />
      }
    >
      <NotificationsDeniedBanner />
      <AppText color="textMuted" style={styles.prompt}>
        {t('week.plan.prompt')}
      </AppText>
      <Card>
        <TimePicker
          mode="wheel"
          label={t('week.plan.pickerLabel')}
          value={resetsAt}
          onChange={value =>
            setChoice({ ...choice, ...getTimeOfDay(value, timeZone) })
          }
        />
      </Card>
      <Section
        title={t('week.plan.repeat')}
        accessory={
          <AppText variant="caption" color="textMuted">
            {t(
              choice.weekdays.length === 0
                ? 'week.plan.once'
                : 'week.plan.everyWeek',
            )}
          </AppText>
        }
      >
        <WeekdayPicker
          weekdays={choice.weekdays}
          onChange={selected => setChoice({ ...choice, weekdays: selected })}
        />
      </Section>
      <Card>
        <ListRow
          icon="notifications-outline"
          label={t('week.plan.reminder', {
            time: formatDayTime(remindAt, now, timeFormat, t),
          })}
          description={t('week.plan.summary', {
            time: formatClockTime(resetsAt, timeFormat),
          })}
        />
        {savedPlan && (
          <ListRow
            icon="trash-outline"
            color="danger"
            label={t('week.plan.remove')}
            onPress={() => dispatch(removeResetPlan())}
          />
        )}
      </Card>
      {isSkipped && (
        <InlineMessage tone="warning" message={t('week.plan.skipped')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ prompt: { paddingHorizontal: 4 } });
