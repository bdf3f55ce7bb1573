import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineMessage } from '../../components/InlineMessage';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { TextField } from '../../components/TextField';
import { TimePicker } from '../../components/TimePicker';
import {
  findNearestOccurrence,
  getTimeOfDay,
} from '../../domain/time/timeOfDay';
import { parsePctInput } from '../../domain/usageWindow/percent';
import { validateEndTime } from '../../domain/usageWindow/windowEdits';
import { WINDOW_DURATION_MS } from '../../domain/usageWindow/windowState';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useNow } from '../../hooks/useTimedSelector';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { selectLatestWindow } from '../../store/usageWindow/windowSelectors';
import {
  discardWindow,
  editCurrentWindow,
} from '../../store/usageWindow/windowThunks';

export function EditWindowSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const { timeZone } = useAppSelector(selectTimeFormat);
  // The form keeps showing the window that it opened with, also after Discard.
  const [usageWindow] = useState(useAppSelector(selectLatestWindow));
  const [end, setEnd] = useState<number>();
  const [pctText, setPctText] = useState<string>();
  const endError = end === undefined ? null : validateEndTime(end, now);
  const pctInput =
    pctText === undefined
      ? { ok: true as const, pct: undefined }
      : parsePctInput(pctText);

  function handleEndChange(value: number): void {
    setEnd(
      findNearestOccurrence(
        getTimeOfDay(value, timeZone),
        now + WINDOW_DURATION_MS / 2,
        timeZone,
      ),
    );
  }

  function handleSave(): void {
    if (pctInput.ok) {
      dispatch(editCurrentWindow({ end, pct: pctInput.pct }));
    }
  }

  return (
    <Sheet
      title={t('usageWindow.edit.title')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={endError !== null || !pctInput.ok}
          onPress={handleSave}
        />
      }
    >
      <Card>
        <ListRow
          label={t('usageWindow.edit.resetTime')}
          accessory={
            <TimePicker
              mode="compact"
              label={t('usageWindow.edit.resetTime')}
              value={end ?? usageWindow?.end ?? now}
              onChange={handleEndChange}
            />
          }
        />
      </Card>
      {endError && (
        <InlineMessage
          tone="error"
          message={t(`usageWindow.edit.${endError}`)}
        />
      )}
      <TextField
        label={t('usageWindow.edit.pct')}
        placeholder={t('usageWindow.edit.pctPlaceholder')}
        inputMode="decimal"
        value={pctText ?? String(usageWindow?.sessionPct ?? '')}
        onChangeText={setPctText}
        error={pctInput.ok ? null : t('usageWindow.edit.pctError')}
      />
      <Card>
        <ListRow
          icon="hand-left-outline"
          label={t('usageWindow.edit.hitLimit')}
          onPress={() => setPctText('100')}
        />
        {usageWindow && (
          <ListRow
            icon="trash-outline"
            color="danger"
            label={t('usageWindow.edit.discard')}
            onPress={() => dispatch(discardWindow(usageWindow.id))}
          />
        )}
      </Card>
    </Sheet>
  );
}
