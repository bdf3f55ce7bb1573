import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { GUTTER } from '../../theme/layout';
import type { Colors } from '../../theme/colors';
import { useStyles } from '../../theme/ThemeContext';

const BADGE_SIZE = 28;

type PairingStepProps = {
  number: number;
  title: string;
  description?: string;
  isDone?: boolean;
};

export function PairingStep({
  number,
  title,
  description,
  isDone,
}: PairingStepProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t(isDone ? 'pairing.steps.doneLabel' : 'pairing.steps.label', {
    number,
    title,
  });
  return (
    <View
      accessible
      aria-label={[label, description].filter(Boolean).join('. ')}
      style={styles.step}
    >
      <View style={styles.badge}>
        {isDone ? (
          <Icon name="checkmark" size={18} color="success" />
        ) : (
          <AppText variant="section" maxFontSizeMultiplier={1.2} isTabular>
            {number}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    step: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: GUTTER,
      paddingVertical: 12,
    },
    badge: {
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: BADGE_SIZE / 2,
      backgroundColor: colors.surfaceMuted,
    },
    text: { flex: 1, gap: 2 },
  });
}
