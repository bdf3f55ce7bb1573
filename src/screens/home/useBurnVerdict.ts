import { useTranslation } from 'react-i18next';
import { formatRunOut } from '../../domain/burn/formatRunOut';
import { useAppSelector } from '../../hooks/useStore';
import { useNow, useTimedSelector } from '../../hooks/useTimedSelector';
import { selectRunningBurn } from '../../store/analytics/analyticsSelectors';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import { selectIsPro } from '../../store/pro/proSlice';

/** Returns the prediction to show under the window's bar, or null if there is none. */
export function useBurnVerdict(): string | null {
  const { t } = useTranslation();
  const now = useNow();
  const timeFormat = useAppSelector(selectTimeFormat);
  const forecast = useTimedSelector((state, instant) =>
    selectIsPro(state) ? selectRunningBurn(state, instant)?.forecast : null,
  );
  if (forecast?.kind === 'lasts') {
    return t('analytics.burn.lasts');
  }
  if (forecast?.kind !== 'runs_out') {
    return null;
  }
  return formatRunOut(forecast.exhaustsAt, now, timeFormat, t);
}
