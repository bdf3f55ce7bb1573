import type { TFunction } from 'i18next';
import type { FocusPlan } from '../../domain/focus/focusPlan';

/** Returns the fit count, and a line that explains where the chain differs from it. */
export function describePlan(
  plan: FocusPlan,
  isEndAtReset: boolean,
  t: TFunction,
): { title: string; description: string } {
  const count = plan.busyBlocks.length > 0 ? plan.wholeCount : plan.fitCount;
  return {
    title: isEndAtReset
      ? t('focus.fit.beforeReset', { count })
      : t('focus.fit.withoutWindow', { count }),
    description: describeFit(plan, isEndAtReset, t),
  };
}

function describeFit(
  { phases, busyBlocks, fitCount, wholeCount }: FocusPlan,
  isEndAtReset: boolean,
  t: TFunction,
): string {
  if (!phases.some(phase => phase.kind === 'focus')) {
    return t('focus.fit.noFocus');
  }
  if (busyBlocks.length > 0) {
    return t('focus.fit.aroundEvents', { count: busyBlocks.length });
  }
  if (wholeCount < fitCount) {
    return t('focus.fit.withLongBreaks', { count: wholeCount });
  }
  if (wholeCount > fitCount) {
    return t('focus.fit.withoutLastBreak', { count: wholeCount });
  }
  if (wholeCount === 0) {
    return t('focus.fit.partialOnly');
  }
  return t(isEndAtReset ? 'focus.fit.stopsAtReset' : 'focus.fit.noWindow');
}
