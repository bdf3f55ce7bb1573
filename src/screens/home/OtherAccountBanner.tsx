import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { Account } from '../../domain/accounts/accountSchema';
import { getLiveRow } from '../../domain/tables/tables';
import { formatClockTime } from '../../domain/time/formatTime';
import {
  getLatestWindow,
  getWindowState,
} from '../../domain/usageWindow/windowState';
import { isWeekExhausted } from '../../domain/weeklyLimit/weekStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTimedSelector } from '../../hooks/useTimedSelector';
import {
  selectCurrentAccount,
  selectUnlockedAccounts,
} from '../../store/accounts/accountSelectors';
import { switchAccount } from '../../store/accounts/accountThunks';
import { selectTimeFormat } from '../../store/environment/environmentSlice';
import type { RootState } from '../../store/storeTypes';

type AccountReset = {
  account: Account;
  windowState: 'nearing' | 'reset';
  end: number;
};

/** Returns the first other account that is nearing its reset or has just reset, and that its week does not block. */
function selectOtherAccountReset(
  state: RootState,
  now: number,
): AccountReset | null {
  const { usageWindows, weeklyLimits } = state.tables;
  const otherAccounts = selectUnlockedAccounts(state).filter(
    account => account !== selectCurrentAccount(state),
  );
  for (const account of otherAccounts) {
    const usageWindow = getLatestWindow(usageWindows, account.id);
    const windowState = getWindowState(usageWindow, now);
    if (
      usageWindow !== null &&
      (windowState === 'nearing' || windowState === 'reset') &&
      !isWeekExhausted(getLiveRow(weeklyLimits, account.id), usageWindow.end)
    ) {
      return { account, windowState, end: usageWindow.end };
    }
  }
  return null;
}

/** Leads to the account that an alert was about, for a user who did not tap the alert. */
export function OtherAccountBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timeFormat = useAppSelector(selectTimeFormat);
  const reset = useTimedSelector(selectOtherAccountReset);
  if (reset === null) {
    return null;
  }
  const { account, windowState, end } = reset;
  return (
    <Banner
      tone="info"
      icon="notifications-outline"
      message={t(`home.otherAccount.${windowState}`, {
        name: account.name,
        time: formatClockTime(end, timeFormat),
      })}
      action={{
        label: t('home.otherAccount.show'),
        onPress: () => dispatch(switchAccount(account.id)),
      }}
    />
  );
}
