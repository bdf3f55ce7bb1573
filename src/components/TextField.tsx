import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useRef, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Colors } from '../theme/colors';
import { BUTTON_HEIGHT, CARD_RADIUS, GUTTER } from '../theme/layout';
import { useColors, useStyles } from '../theme/ThemeContext';
import { TYPOGRAPHY } from '../theme/typography';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { InlineMessage } from './InlineMessage';
import { FocusedFieldContext } from './sheet/SheetScrollView';

type TextFieldProps = Omit<
  ComponentProps<typeof BottomSheetTextInput>,
  'onFocus' | 'onBlur'
> & {
  label: string;
  isLabelHidden?: boolean;
  /** Shown at the end of the label's line, such as a character count. */
  note?: string;
  error?: string | null;
};

/** A labeled text input for use inside a Sheet. */
export function TextField({
  label,
  isLabelHidden,
  note,
  error,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labels}>
          <AppText variant="section" color="textSecondary" aria-hidden>
            {label}
          </AppText>
          {note !== undefined && (
            <AppText variant="caption" color="textMuted" isTabular>
              {note}
            </AppText>
          )}
        </View>
      )}
      <BottomSheetTextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={() => setFocusedField(fieldRef)}
        onBlur={() => setFocusedField(null)}
        style={[styles.input, Boolean(error) && styles.invalid, style]}
      />
      {error ? <InlineMessage tone="error" message={error} /> : null}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    field: { gap: 8 },
    labels: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: 8,
      paddingHorizontal: 4,
    },
    input: {
      ...TYPOGRAPHY.row,
      minHeight: BUTTON_HEIGHT,
      paddingHorizontal: GUTTER,
      paddingTop: 14,
      paddingBottom: 14,
      borderRadius: CARD_RADIUS,
      borderCurve: 'continuous',
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      color: colors.text,
    },
    invalid: { borderColor: colors.danger },
  });
}
