import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';

const TOPICS = ['claudeCode', 'claude', 'codex', 'message'] as const;

export function PasteHelp({ onEnterByHand }: { onEnterByHand: () => void }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <ListRow
        icon="help-circle-outline"
        label={t('paste.help.title')}
        accessory={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={16}
            color="textMuted"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        TOPICS.map(topic => (
          <ListRow
            key={topic}
            label={t(`paste.help.${topic}.label`)}
            description={t(`paste.help.${topic}.description`)}
          />
        ))}
      <ListRow
        icon="create-outline"
        label={t('paste.enterByHand')}
        hasDisclosure
        onPress={onEnterByHand}
      />
    </Card>
  );
}
