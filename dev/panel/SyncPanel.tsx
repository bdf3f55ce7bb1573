import { CLOUD_ERROR } from '../../src/sync/CloudDatabase';
import { Checkbox, PanelSection, Select, type PanelProps } from './controls';

const SIGNED_OUT = 'signed out';
const SLOW_DELAY_MS = 1500;

export function SyncPanel({ preview: { services } }: PanelProps) {
  const { conditions, getPayloads } = services.syncStore.database;
  const { userId, isFull, errorCode, delayMs } = conditions.get();
  return (
    <PanelSection title="iCloud">
      <Select
        label="User"
        value={userId ?? SIGNED_OUT}
        options={['user-1', 'user-2', SIGNED_OUT]}
        onChange={value =>
          conditions.update({ userId: value === SIGNED_OUT ? null : value })
        }
      />
      <Checkbox
        label="Full"
        isChecked={isFull}
        onChange={isChecked => conditions.update({ isFull: isChecked })}
      />
      <Checkbox
        label="Rate limited"
        isChecked={errorCode !== null}
        onChange={isChecked =>
          conditions.update({
            errorCode: isChecked ? CLOUD_ERROR.requestRateLimited : null,
          })
        }
      />
      <Checkbox
        label="Slow"
        isChecked={delayMs > 0}
        onChange={isChecked =>
          conditions.update({ delayMs: isChecked ? SLOW_DELAY_MS : 0 })
        }
      />
      <p>
        {getPayloads().length} records ·{' '}
        <a href="?device=ipad&scenario=sync-new-device" target="_blank">
          Open a second device
        </a>
      </p>
    </PanelSection>
  );
}
