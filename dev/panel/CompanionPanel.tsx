import { useCallback, useEffect, useRef, useState } from 'react';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { MacPanelView } from '../companion/MacPanelView';
import type { MacReply } from '../companion/previewProtocol';
import {
  isMacStarted,
  requestMac,
  type MacAction,
} from '../companion/requestMac';
import { PanelSection, type PanelProps } from './controls';

const EXCHANGE_INTERVAL_MS = 1000;
const WORK_DURATION_MS = 20 * MINUTE_MS;
const PCT_PER_MESSAGE = 9;

export function CompanionPanel({ preview }: PanelProps) {
  const [isStarted, setIsStarted] = useState(isMacStarted);
  const [reply, setReply] = useState<MacReply | null>(null);
  const [errorText, setErrorText] = useState('');
  const messageCount = useRef(0);

  const runAction = useCallback(
    (action?: MacAction) =>
      requestMac(preview, action).then(
        nextReply => {
          setReply(nextReply);
          setErrorText('');
        },
        error => setErrorText(String(error)),
      ),
    [preview],
  );

  useEffect(() => {
    if (!isStarted) {
      return;
    }
    runAction();
    const intervalId = setInterval(() => runAction(), EXCHANGE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isStarted, runAction]);

  function sendMessage(): void {
    const count = ++messageCount.current;
    preview.services.clock.advance(WORK_DURATION_MS);
    runAction({
      message: {
        windowPct: Math.min(100, count * PCT_PER_MESSAGE),
        weekPct: Math.min(100, 30 + count),
      },
    });
  }

  return (
    <PanelSection title="Mac companion">
      {!isStarted && (
        <button onClick={() => setIsStarted(true)}>Start the Node host</button>
      )}
      {reply?.hasSampleTranscripts && (
        <button onClick={sendMessage}>Work for 20 minutes</button>
      )}
      {errorText && <p role="alert">{errorText}</p>}
      {reply && <MacPanelView panel={reply.panel} onAction={runAction} />}
    </PanelSection>
  );
}
