import { SECOND_MS } from '../../src/domain/time/durations';
import { Checkbox, PanelSection, Select, type PanelProps } from './controls';

const PURCHASE_OUTCOMES = ['owned', 'pending', 'cancelled', 'error'] as const;
const SLOW_REPLY_MS = 3 * SECOND_MS;

export function BillingPanel({ preview: { services } }: PanelProps) {
  const { billing } = services;
  const { isOwned, purchaseOutcome, delayMs } = billing.state.get();
  return (
    <PanelSection title="App Store">
      <Checkbox
        label="Owns Pro (approve or refund)"
        isChecked={isOwned}
        onChange={billing.setOwned}
      />
      <Select
        label="Purchase outcome"
        value={purchaseOutcome}
        options={PURCHASE_OUTCOMES}
        onChange={outcome => billing.state.update({ purchaseOutcome: outcome })}
      />
      <Checkbox
        label="Slow replies"
        isChecked={delayMs > 0}
        onChange={isSlow =>
          billing.state.update({ delayMs: isSlow ? SLOW_REPLY_MS : 0 })
        }
      />
    </PanelSection>
  );
}
