import { StyleSheet, View } from 'react-native';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { useServices } from '../hooks/useServices';
import type { Colors } from '../theme/colors';
import { CARD_RADIUS, MIN_TOUCH_SIZE } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { SpringPressable } from './SpringPressable';

const PADDING = 4;

type SegmentedControlProps<Value extends string> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const { isLargeText } = useResponsiveLayout();

  function handlePress(value: Value): void {
    haptics.play('selection');
    onChange(value);
  }

  return (
    <Card>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, !isLargeText && styles.horizontal]}
      >
        {values.map(value => (
          <SpringPressable
            key={value}
            role="radio"
            aria-label={getLabel(value)}
            aria-checked={value === selectedValue}
            onPress={() => handlePress(value)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              value === selectedValue && styles.selected,
            ]}
          >
            <AppText
              variant="note"
              isBold
              color={value === selectedValue ? 'onPrimary' : 'textSecondary'}
            >
              {getLabel(value)}
            </AppText>
          </SpringPressable>
        ))}
      </View>
    </Card>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    group: { padding: PADDING },
    horizontal: { flexDirection: 'row' },
    segment: {
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CARD_RADIUS - PADDING,
    },
    equalWidth: { flex: 1 },
    selected: { backgroundColor: colors.primary },
  });
}
