import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import type { Colors } from '../theme/colors';
import {
  getFadeShadow,
  GUTTER,
  HEADER_BUTTON_SIZE,
  MAX_CONTENT_WIDTH,
} from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { StorageBanners } from './StorageBanners';

type ScreenProps = PropsWithChildren<{
  title: ReactNode;
  leftButton?: ReactNode;
  rightButton?: ReactNode;
  /** Stays in view above the tab bar. It holds the primary button. */
  footer?: ReactNode;
  maxWidth?: number;
  /** Pass false when `children` scroll by themselves. */
  isScrollable?: boolean;
}>;

/** The frame of a tab: the header, the storage notices and the content. */
export function Screen({
  title,
  leftButton,
  rightButton,
  footer,
  maxWidth = MAX_CONTENT_WIDTH,
  isScrollable = true,
  children,
}: ScreenProps) {
  const styles = useStyles(createStyles);
  const { topInset, tabBarTop } = useResponsiveLayout();
  const column = [styles.column, { maxWidth }];
  return (
    <View style={[styles.screen, { paddingTop: topInset }]}>
      <View style={[column, styles.top]}>
        <View style={styles.header}>
          <View style={styles.buttonSlot}>{leftButton}</View>
          {typeof title === 'string' ? (
            <AppText
              variant="title"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
          <View style={styles.buttonSlot}>{rightButton}</View>
        </View>
        <StorageBanners />
      </View>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: footer ? GUTTER : tabBarTop + GUTTER },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.screen]}>{children}</View>
      )}
      {footer && (
        <View
          style={[column, styles.footer, { paddingBottom: tabBarTop + 12 }]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    screen: { flex: 1 },
    column: { width: '100%', alignSelf: 'center' },
    top: { zIndex: 1, gap: 8, paddingHorizontal: GUTTER, paddingBottom: 6 },
    header: {
      height: HEADER_BUTTON_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 8,
    },
    buttonSlot: { width: HEADER_BUTTON_SIZE },
    content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 2 },
    footer: {
      paddingHorizontal: GUTTER,
      backgroundColor: colors.background,
      boxShadow: getFadeShadow(colors.background),
    },
  });
}
