import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { InlineMessage } from '../../components/InlineMessage';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheet/Sheet';
import { parsePctInput } from '../../domain/usageWindow/percent';
import { validateEndTime } from '../../domain/usageWindow/windowEdits';
import { validateWeekReset } from '../../domain/weeklyLimit/weekEdits';
import { useAppDispatch } from '../../hooks/useStore';
import { useNow, useTimedSelector } from '../../hooks/useTimedSelector';
import { selectWeekStatus } from '../../store/usageWindow/weekSelectors';
import { clearWeek } from '../../store/usageWindow/weekThunks';
import { selectUnendedWindow } from '../../store/usageWindow/windowSelectors';
import {
  discardWindow,
  editCurrentWindow,
} from '../../store/usageWindow/windowThunks';
import { PctField } from './PctField';
import {
  WeekResetField,
  WindowResetField,
  WindowStartField,
} from './ResetField';

/** An untouched field, whose `text` is undefined, is valid and changes nothing. */
function parsePctField(text: string | undefined): {
  ok: boolean;
  pct?: number | null;
} {
  return text === undefined ? { ok: true } : parsePctInput(text);
}

export function EditWindowSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  // The form keeps showing the values that it opened with, also after Save or Discard.
  const [usageWindow] = useState(useTimedSelector(selectUnendedWindow));
  const [week] = useState(useTimedSelector(selectWeekStatus));
  const [end, setEnd] = useState<number>();
  const [pctText, setPctText] = useState<string>();
  const [weekResetsAt, setWeekResetsAt] = useState<number>();
  const [weekPctText, setWeekPctText] = useState<string>();

  const pctInput = parsePctField(pctText);
  const weekPctInput = parsePctField(weekPctText);
  const isEndMissing =
    usageWindow === null &&
    end === undefined &&
    typeof pctInput.pct === 'number';
  const isValid =
    pctInput.ok &&
    weekPctInput.ok &&
    !isEndMissing &&
    (end === undefined || validateEndTime(end, now) === null) &&
    (weekResetsAt === undefined ||
      validateWeekReset(weekResetsAt, now) === null);

  const hasUnsavedChanges = [end, pctText, weekResetsAt, weekPctText].some(
    value => value !== undefined,
  );

  function handleSave(): void {
    dispatch(
      editCurrentWindow({
        end,
        pct: pctInput.pct,
        week: { pct: weekPctInput.pct, resetsAt: weekResetsAt },
      }),
    );
  }

  return (
    <Sheet
      title={t(
        usageWindow
          ? 'usageWindow.edit.title'
          : 'usageWindow.edit.titleWithoutWindow',
      )}
      hasUnsavedChanges={hasUnsavedChanges}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isValid}
          onPress={handleSave}
        />
      }
    >
      <Section
        title={t('home.thisWindow')}
        accessory={
          <Chip
            label={t('usageWindow.edit.hitLimit')}
            onPress={() => setPctText('100')}
          />
        }
      >
        <Card>
          {usageWindow && (
            <WindowStartField end={end ?? usageWindow.end} onChange={setEnd} />
          )}
          <WindowResetField
            storedValue={usageWindow?.end ?? null}
            pickedValue={end}
            onChange={setEnd}
          />
          <PctField
            spokenLabel={t('usageWindow.edit.pct')}
            text={pctText ?? String(usageWindow?.sessionPct ?? '')}
            isValid={pctInput.ok}
            onChangeText={setPctText}
          />
        </Card>
        {isEndMissing && (
          <InlineMessage
            tone="warning"
            message={t('usageWindow.edit.endMissing')}
          />
        )}
      </Section>
      <Section
        title={t('week.title')}
        accessory={
          <Chip
            label={t('week.edit.hitLimit')}
            onPress={() => setWeekPctText('100')}
          />
        }
      >
        <Card>
          <WeekResetField
            storedValue={week?.resetsAt ?? null}
            pickedValue={weekResetsAt}
            onChange={setWeekResetsAt}
          />
          <PctField
            spokenLabel={t('week.edit.pct')}
            text={weekPctText ?? String(week?.pct ?? '')}
            isValid={weekPctInput.ok}
            onChangeText={setWeekPctText}
          />
        </Card>
      </Section>
      {(usageWindow || week) && (
        <Card>
          {usageWindow && (
            <ListRow
              icon="trash-outline"
              color="danger"
              label={t('usageWindow.edit.discard')}
              onPress={() => dispatch(discardWindow(usageWindow.id))}
            />
          )}
          {week && (
            <ListRow
              icon="close-circle-outline"
              color="danger"
              label={t('week.edit.clear')}
              onPress={() => dispatch(clearWeek())}
            />
          )}
        </Card>
      )}
    </Sheet>
  );
}
