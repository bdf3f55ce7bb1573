import { Card } from '../../components/Card';
import type { UsageWindow } from '../../domain/usageWindow/usageWindowSchema';
import { WeekMeter } from './WeekMeter';
import { WindowMeter } from './WindowMeter';

type UsageCardProps = { usageWindow: UsageWindow | null; hasWeek: boolean };

export function UsageCard({ usageWindow, hasWeek }: UsageCardProps) {
  if (usageWindow === null && !hasWeek) {
    return null;
  }
  return (
    <Card>
      {usageWindow && <WindowMeter usageWindow={usageWindow} />}
      {hasWeek && <WeekMeter />}
    </Card>
  );
}
