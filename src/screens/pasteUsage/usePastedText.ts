import { useState } from 'react';
import {
  MAX_USAGE_TEXT_LENGTH,
  parseUsageText,
  type UsageTextError,
  type UsageTextResult,
} from '../../domain/usageText/parseUsageText';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectTimeFormat } from '../../store/environment/environmentSlice';

type PasteError = UsageTextError | 'clipboard_empty' | 'clipboard_failed';

type PasteState = {
  text: string;
  /** When `text` arrived. A relative reset such as "in 2 hr" counts from it. */
  readAt: number;
  reading: Extract<UsageTextResult, { ok: true }> | null;
  error: PasteError | null;
};

type PastedText = PasteState & {
  changeText: (text: string) => void;
  readClipboard: () => Promise<void>;
};

/** Holds the pasted text and its reading. The text lives only in this component state. */
export function usePastedText(initialText: string): PastedText {
  const { clipboard, clock, logger } = useServices();
  const { timeZone } = useAppSelector(selectTimeFormat);

  function parseText(text: string): PasteState {
    const readAt = clock.getNow();
    const result = parseUsageText(text, { now: readAt, timeZone });
    return {
      // Laying out an over-long text would freeze the text area.
      text: text.length > MAX_USAGE_TEXT_LENGTH ? '' : text,
      readAt,
      reading: result.ok ? result : null,
      error: result.ok || text.trim() === '' ? null : result.error,
    };
  }

  const [state, setState] = useState(() => parseText(initialText));
  const showError = (error: PasteError): void =>
    setState(current => ({ ...current, error }));

  async function readClipboard(): Promise<void> {
    try {
      const text = await clipboard.readText();
      if (text.trim() === '') {
        showError('clipboard_empty');
      } else {
        setState(parseText(text));
      }
    } catch (error) {
      logger.logError('Clipboard.readText failed', error);
      showError('clipboard_failed');
    }
  }

  return {
    ...state,
    changeText: text => setState(parseText(text)),
    readClipboard,
  };
}
