import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../components/AppText';
import { InlineMessage } from '../../components/InlineMessage';
import { TextField } from '../../components/TextField';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { Colors } from '../../theme/colors';
import { CARD_RADIUS, GUTTER } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';

const LINE_HEIGHT = 18;

/** A longer insertion is a paste, after which the keyboard would only hide the preview. */
const MAX_TYPED_LENGTH = 20;

type UsageTextAreaProps = {
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
};

/** The frame holds the padding, so the text scrolls in an area of a whole number of lines. */
export function UsageTextArea({
  text,
  error,
  onChangeText,
}: UsageTextAreaProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const lineCount = useIsShortScreen() ? 3 : 5;

  function handleChangeText(nextText: string): void {
    if (nextText.length - text.length > MAX_TYPED_LENGTH) {
      Keyboard.dismiss();
    }
    onChangeText(nextText);
  }

  return (
    <>
      <View style={[styles.frame, error !== null && styles.invalid]}>
        <TextField
          label={t('paste.textLabel')}
          isLabelHidden
          placeholder={t('paste.placeholder')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          value={text}
          onChangeText={handleChangeText}
          style={[
            styles.input,
            { height: lineCount * LINE_HEIGHT * fontScale },
          ]}
        />
      </View>
      {error !== null && <InlineMessage tone="error" message={error} />}
    </>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    frame: {
      paddingVertical: 14,
      borderRadius: CARD_RADIUS,
      borderCurve: 'continuous',
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.danger },
    input: {
      minHeight: 0,
      paddingTop: 0,
      paddingBottom: 0,
      paddingHorizontal: GUTTER,
      borderWidth: 0,
      borderRadius: 0,
      fontFamily: 'Menlo',
      fontSize: 13,
      lineHeight: LINE_HEIGHT,
      textAlignVertical: 'top',
    },
  });
}
