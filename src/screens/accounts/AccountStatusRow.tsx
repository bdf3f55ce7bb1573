import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText, MAX_FONT_SCALE } from '../../components/AppText';
import { StillBat } from '../../components/bat/StillBat';
import { Countdown } from '../../components/Countdown';
import { Icon } from '../../components/Icon';
import { SelectionIcon } from '../../components/SelectionIcon';
import type { Account } from '../../domain/accounts/accountSchema';
import {
  getAccountStatus,
  type AccountStatus,
  type Availability,
} from '../../domain/accounts/accountStatus';
import { DAY_MS } from '../../domain/time/durations';
import { formatDuration } from '../../domain/time/formatTime';
import { formatPct } from '../../domain/usageWindow/percent';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useNow, useTimedSelector } from '../../hooks/useTimedSelector';
import {
  selectCurrentAccount,
  selectUnlockedAccounts,
} from '../../store/accounts/accountSelectors';
import { switchAccount } from '../../store/accounts/accountThunks';
import { selectFaceId } from '../../store/pro/proSelectors';
import type { ColorName, Colors } from '../../theme/colors';
import { GUTTER } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';

const BAT_WIDTH = 64;

const AVAILABILITY_COLORS: Record<Availability, ColorName> = {
  available: 'success',
  running: 'textSecondary',
  windowExhausted: 'danger',
  weekExhausted: 'danger',
};

/** A row of the switcher. VoiceOver reads its texts in order, so it has no label of its own. */
export function AccountStatusRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { isLargeText } = useResponsiveLayout();
  const faceId = useAppSelector(selectFaceId);
  const isSelected = useAppSelector(
    state => selectCurrentAccount(state).id === account.id,
  );
  const isLocked = useAppSelector(
    state => !selectUnlockedAccounts(state).includes(account),
  );
  const status = useTimedSelector((state, now) =>
    getAccountStatus(state.tables, account.id, now),
  );

  function handlePress(): void {
    haptics.play('selection');
    dispatch(switchAccount(account.id));
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {!isLargeText && (
        <View style={isLocked && styles.dimmed}>
          <StillBat
            faceId={faceId}
            pose={isLocked ? 'asleep' : status.pose}
            width={BAT_WIDTH}
          />
        </View>
      )}
      <View style={styles.labels}>
        <AppText variant="body" isBold numberOfLines={2}>
          {account.name}
        </AppText>
        {isLocked ? (
          <AppText variant="caption" color="textMuted">
            {t('accounts.switcher.locked')}
          </AppText>
        ) : (
          <StatusLines {...status} />
        )}
      </View>
      {isLocked ? (
        <Icon name="lock-closed-outline" color="textMuted" />
      ) : (
        <SelectionIcon isSelected={isSelected} />
      )}
    </Pressable>
  );
}

function StatusLines({
  availability,
  resetsAt,
  sessionPct,
  weeklyPct,
}: AccountStatus) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const now = useNow();
  const color = AVAILABILITY_COLORS[availability];
  return (
    <>
      <View style={styles.line}>
        <AppText variant="section" color={color}>
          {availability === 'running' && sessionPct !== null
            ? t('accounts.switcher.windowPct', { pct: formatPct(sessionPct) })
            : t(`accounts.switcher.availability.${availability}`)}
        </AppText>
        {resetsAt !== null &&
          (resetsAt - now > DAY_MS ? (
            <AppText variant="section" isTabular>
              {formatDuration(resetsAt - now, t)}
            </AppText>
          ) : (
            <Countdown
              end={resetsAt}
              variant="section"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            />
          ))}
      </View>
      <AppText variant="caption" color="textMuted">
        {weeklyPct === null
          ? t('accounts.switcher.unknownWeek')
          : t('accounts.switcher.weeklyPct', { pct: formatPct(weeklyPct) })}
      </AppText>
    </>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: GUTTER,
      paddingVertical: 12,
    },
    pressed: { backgroundColor: colors.surfaceMuted },
    dimmed: { opacity: 0.4 },
    labels: { flex: 1, gap: 2 },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: 8,
    },
  });
}
