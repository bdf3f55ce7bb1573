import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LiveBat, type LiveBatHandle } from '../../components/bat/LiveBat';
import type { BatProps } from '../../components/bat/StillBat';
import { Icon } from '../../components/Icon';
import { SpringPressable } from '../../components/SpringPressable';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectFaceId, selectIsFaceLocked } from '../../store/pro/proSelectors';
import { chooseFace } from '../../store/pro/proThunks';
import type { Colors } from '../../theme/colors';
import { CARD_RADIUS, CARD_SHADOW } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';

const BAT_WIDTH = 132;

export function FaceTile({ faceId, pose }: Omit<BatProps, 'width'>) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { isWide, isLargeText } = useResponsiveLayout();
  const isSelected = useAppSelector(state => selectFaceId(state) === faceId);
  const isLocked = useAppSelector(state => selectIsFaceLocked(state, faceId));
  const batRef = useRef<LiveBatHandle>(null);
  const name = t(`faces.names.${faceId}`);

  function handlePress(): void {
    haptics.play('selection');
    batRef.current?.startPoke(1);
    dispatch(chooseFace(faceId));
  }

  return (
    <SpringPressable
      role="radio"
      aria-label={isLocked ? t('faces.lockedLabel', { name }) : name}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.tile,
        isWide && styles.wideTile,
        isSelected && styles.selected,
      ]}
    >
      <LiveBat ref={batRef} faceId={faceId} pose={pose} width={BAT_WIDTH} />
      <View style={styles.caption}>
        <AppText isBold maxFontSizeMultiplier={1.6}>
          {name}
        </AppText>
        {isSelected && <Icon name="checkmark-circle" color="text" />}
        {isLocked && (
          <View style={styles.badge}>
            <Icon name="lock-closed" size={14} color="textMuted" />
            {!isLargeText && (
              <AppText variant="caption" color="textMuted">
                {t('pro.badge')}
              </AppText>
            )}
          </View>
        )}
      </View>
    </SpringPressable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexBasis: '45%',
      alignItems: 'center',
      gap: 4,
      paddingTop: 8,
      paddingBottom: 10,
      borderRadius: CARD_RADIUS,
      borderCurve: 'continuous',
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
      boxShadow: CARD_SHADOW,
    },
    wideTile: { flexBasis: '30%' },
    selected: { borderColor: colors.primary },
    caption: {
      minHeight: 24,
      alignSelf: 'stretch',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: 8,
      paddingHorizontal: 12,
    },
    badge: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  });
}
