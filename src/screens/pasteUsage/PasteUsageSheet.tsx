import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineMessage } from '../../components/InlineMessage';
import { Sheet } from '../../components/sheet/Sheet';
import {
  isSessionUnused,
  type LimitReading,
} from '../../domain/usageText/usageReading';
import { validateEndTime } from '../../domain/usageWindow/windowEdits';
import { useAppDispatch } from '../../hooks/useStore';
import { useNow, useTimedSelector } from '../../hooks/useTimedSelector';
import type { SheetProps } from '../../store/ui/sheetRequests';
import { sheetOpened } from '../../store/ui/uiSlice';
import { savePastedReading } from '../../store/usageWindow/weekThunks';
import { selectRunningWindow } from '../../store/usageWindow/windowSelectors';
import { WindowResetField } from '../editWindow/ResetField';
import { AccountBadge } from './AccountBadge';
import { PasteHelp } from './PasteHelp';
import { ReadingPreview } from './ReadingPreview';
import { UsageTextArea } from './UsageTextArea';
import { usePastedText } from './usePastedText';

/** Changes no window, and unlike null does not suggest a plan without a session limit. */
const SKIPPED_SESSION: LimitReading = { pct: null, resetsAt: null };

export function PasteUsageSheet({
  text: initialText = '',
}: SheetProps<'pasteUsage'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const { text, reading, readAt, error, changeText, readClipboard } =
    usePastedText(initialText);
  // The preview keeps describing the window that it opened with, also after Save.
  const [openedWindow] = useState(useTimedSelector(selectRunningWindow));
  const [pickedEnd, setPickedEnd] = useState<number>();

  const runningEnd =
    openedWindow !== null && openedWindow.end > readAt
      ? openedWindow.end
      : null;
  const session = reading?.session ?? null;
  const warnings = reading?.warnings ?? [];
  const isWeekOld = warnings.includes('stale_weekly_reset');
  const isOld = isWeekOld || warnings.includes('stale_session_reset');
  const isEndRequired =
    session?.resetsAt === null &&
    runningEnd === null &&
    !isSessionUnused(session);
  const isEndMissing =
    isEndRequired &&
    (pickedEnd === undefined || validateEndTime(pickedEnd, now) !== null);
  const hasCurrentWeek =
    reading !== null &&
    !isWeekOld &&
    (reading.weekly !== null || reading.models.length > 0);
  const canSaveWeeklyOnly = hasCurrentWeek && (isOld || isEndMissing);

  function handleReadClipboard(): void {
    Keyboard.dismiss();
    readClipboard();
  }

  function saveReading(savedSession: LimitReading | null): void {
    if (reading !== null) {
      dispatch(
        savePastedReading({ ...reading, session: savedSession }, readAt),
      );
    }
  }

  const footer = (
    <>
      {canSaveWeeklyOnly && (
        <Button
          label={t('paste.saveWeeklyOnly')}
          variant={isOld ? 'primary' : 'secondary'}
          onPress={() => saveReading(SKIPPED_SESSION)}
        />
      )}
      <Button
        label={t(isOld ? 'paste.saveAnyway' : 'common.save')}
        variant={isOld ? 'secondary' : 'primary'}
        isDisabled={reading === null || isEndMissing}
        onPress={() =>
          saveReading(
            isEndRequired
              ? { ...session, resetsAt: pickedEnd ?? null }
              : session,
          )
        }
      />
    </>
  );

  return (
    <Sheet
      title={t('paste.title')}
      headerAccessory={<AccountBadge />}
      hasUnsavedChanges={text.trim() !== ''}
      footer={footer}
    >
      <UsageTextArea
        text={text}
        error={error && t(`paste.error.${error}`)}
        onChangeText={changeText}
      />
      <Button
        label={t('paste.readClipboard')}
        icon="clipboard-outline"
        variant="secondary"
        onPress={handleReadClipboard}
      />
      {reading === null ? (
        <>
          <PasteHelp
            onEnterByHand={() => dispatch(sheetOpened({ name: 'editWindow' }))}
          />
          <AppText variant="caption" color="textMuted" isCentered>
            {t('paste.privacy')}
          </AppText>
        </>
      ) : (
        <>
          {isEndRequired && (
            <>
              <InlineMessage tone="info" message={t('paste.askReset')} />
              <Card>
                <WindowResetField
                  storedValue={null}
                  pickedValue={pickedEnd}
                  onChange={setPickedEnd}
                />
              </Card>
            </>
          )}
          {isOld ? (
            <InlineMessage tone="warning" message={t('paste.old')} />
          ) : (
            <InlineMessage tone="success" message={t('paste.preview.title')} />
          )}
          {warnings.includes('unknown_time_zone') && (
            <InlineMessage tone="warning" message={t('paste.unknownZone')} />
          )}
          <ReadingPreview reading={reading} runningEnd={runningEnd} />
        </>
      )}
    </Sheet>
  );
}
