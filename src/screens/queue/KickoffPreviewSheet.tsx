import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineMessage } from '../../components/InlineMessage';
import { Sheet } from '../../components/sheet/Sheet';
import { useAppDispatch } from '../../hooks/useStore';
import {
  copyKickoffAgain,
  shareKickoff,
} from '../../store/queue/kickoffThunks';
import type { SheetProps } from '../../store/ui/sheetRequests';
import { GUTTER } from '../../theme/layout';
import { ButtonPair } from '../../components/ButtonPair';

/** iOS draws nothing for a text view that is many screens tall. */
const MAX_PREVIEW_LENGTH = 4000;

export function KickoffPreviewSheet({ text }: SheetProps<'kickoffPreview'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isTruncated = text.length > MAX_PREVIEW_LENGTH;
  const previewText = isTruncated
    ? text.slice(0, text.lastIndexOf('\n', MAX_PREVIEW_LENGTH))
    : text;
  return (
    <Sheet
      title={t('queue.preview.title')}
      footer={
        <ButtonPair
          secondary={
            <Button
              label={t('queue.actions.share')}
              icon="share-outline"
              variant="secondary"
              onPress={() => dispatch(shareKickoff(text))}
            />
          }
          primary={
            <Button
              label={t('queue.actions.copyAgain')}
              icon="copy-outline"
              onPress={() => dispatch(copyKickoffAgain(text))}
            />
          }
        />
      }
    >
      <InlineMessage tone="success" message={t('queue.preview.copied')} />
      {isTruncated && (
        <InlineMessage tone="info" message={t('queue.preview.truncated')} />
      )}
      <Card>
        <AppText variant="note" selectable style={styles.text}>
          {previewText}
        </AppText>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { padding: GUTTER, lineHeight: 22 } });
