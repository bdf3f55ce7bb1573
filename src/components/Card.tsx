import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Colors } from '../theme/colors';
import { CARD_RADIUS, CARD_SHADOW, GUTTER } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';

type CardProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

/** A rounded surface with a separator between its children. Each child brings its own padding. */
export function Card({ children, style }: CardProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.separator} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: {
      borderRadius: CARD_RADIUS,
      borderCurve: 'continuous',
      backgroundColor: colors.surface,
      boxShadow: CARD_SHADOW,
      overflow: 'hidden',
    },
    separator: {
      height: StyleSheet.hairlineWidth,
      marginHorizontal: GUTTER,
      backgroundColor: colors.border,
    },
  });
}
