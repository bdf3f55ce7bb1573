import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export const SHEET_HEADER_HEIGHT = MIN_TOUCH_SIZE + 4;

type SheetHeaderProps = {
  title: string;
  accessory?: ReactNode;
  onBack?: () => void;
  onClose: () => void;
};

export function SheetHeader({
  title,
  accessory,
  onBack,
  onClose,
}: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.title, !onBack && styles.leadingTitle]}
      >
        {title}
      </AppText>
      {accessory}
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SHEET_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER / 2,
    paddingBottom: 4,
  },
  title: { flexGrow: 1, marginRight: 8 },
  leadingTitle: { marginLeft: 12 },
});
