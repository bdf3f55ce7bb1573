import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Colors } from '../theme/colors';
import {
  CARD_RADIUS,
  CARD_SHADOW,
  FLOATING_SHADOW,
  GUTTER,
} from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';

type CardSegmentProps = PropsWithChildren<{
  isFirst: boolean;
  isLast: boolean;
  /** Detaches the segment from its neighbors, while it is dragged. */
  isLifted?: boolean;
}>;

/** One row of a card whose rows are separate cells of a virtualized list. */
export function CardSegment({
  isFirst,
  isLast,
  isLifted,
  children,
}: CardSegmentProps) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        isLifted && [styles.first, styles.last, styles.lifted],
      ]}
    >
      {children}
      {!isFirst && !isLifted && <View style={styles.separator} />}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    segment: {
      marginHorizontal: GUTTER,
      borderCurve: 'continuous',
      backgroundColor: colors.surface,
      boxShadow: CARD_SHADOW,
      overflow: 'hidden',
    },
    first: {
      borderTopLeftRadius: CARD_RADIUS,
      borderTopRightRadius: CARD_RADIUS,
    },
    last: {
      borderBottomLeftRadius: CARD_RADIUS,
      borderBottomRightRadius: CARD_RADIUS,
    },
    lifted: { boxShadow: `0 0 0 1px ${colors.border}, ${FLOATING_SHADOW}` },
    separator: {
      position: 'absolute',
      top: 0,
      left: GUTTER,
      right: GUTTER,
      height: StyleSheet.hairlineWidth,
      backgroundColor: colors.border,
    },
  });
}
