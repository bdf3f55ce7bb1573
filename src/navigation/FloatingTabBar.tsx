import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { SpringPressable } from '../components/SpringPressable';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { openTab } from '../store/ui/openTab';
import type { TabName } from '../store/ui/uiSlice';
import type { Colors } from '../theme/colors';
import {
  FLOATING_SHADOW,
  getFadeShadow,
  GUTTER,
  PILL_RADIUS,
  TAB_BAR_HEIGHT,
} from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { TABS } from './tabs';

const MAX_TAB_WIDTH = 96;

/** The capsule of tabs. The store holds the selected tab, so links and the Pro gate can change it too. */
export function FloatingTabBar({ navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { bottomInset } = useResponsiveLayout();
  const selectedTab = useAppSelector(state => state.ui.tab);

  useEffect(() => navigation.navigate(selectedTab), [navigation, selectedTab]);

  function handlePress(name: TabName): void {
    haptics.play('selection');
    dispatch(openTab(name));
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomInset }]}>
      <View style={styles.scrim} />
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, icon, selectedIcon }) => {
          const isSelected = name === selectedTab;
          const color = isSelected ? 'text' : 'textMuted';
          const label = t(`common.tabs.${name}`);
          return (
            <SpringPressable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => handlePress(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon
                name={isSelected ? selectedIcon : icon}
                size={22}
                color={color}
              />
              <AppText
                variant="tab"
                color={color}
                isBold={isSelected}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </AppText>
            </SpringPressable>
          );
        })}
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    container: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      paddingHorizontal: GUTTER,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    // Hides the content that scrolls under the capsule.
    scrim: {
      ...StyleSheet.absoluteFill,
      top: TAB_BAR_HEIGHT / 3,
      backgroundColor: colors.background,
      boxShadow: getFadeShadow(colors.background),
    },
    bar: {
      width: '100%',
      maxWidth: TABS.length * MAX_TAB_WIDTH,
      height: TAB_BAR_HEIGHT,
      flexDirection: 'row',
      padding: 4,
      borderRadius: PILL_RADIUS,
      backgroundColor: colors.surface,
      boxShadow: `0 0 0 0.5px ${colors.border}, ${FLOATING_SHADOW}`,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 1,
      borderRadius: PILL_RADIUS,
    },
    selectedTab: { backgroundColor: colors.surfaceMuted },
  });
}
