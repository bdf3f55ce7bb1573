import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FieldGrid } from '../../components/FieldGrid';
import { TextField } from '../../components/TextField';
import { suggestProjects } from '../../domain/queue/knownProjects';
import { useAppSelector } from '../../hooks/useStore';
import { selectKnownProjects } from '../../store/queue/queueSelectors';
import { GUTTER } from '../../theme/layout';
import type { QueueItemForm } from './useQueueItemForm';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  returnKeyType: 'done',
} as const;

/** The project with its suggestions, the repo path and the branch. */
export function ProjectFields({ form }: { form: QueueItemForm }) {
  const { t } = useTranslation();
  const knownProjects = useAppSelector(selectKnownProjects);
  const suggestions = suggestProjects(knownProjects, form.values);
  return (
    <>
      <View style={styles.project}>
        <TextField
          {...form.getFieldProps('project')}
          placeholder={t('queue.general')}
          returnKeyType="done"
        />
        {suggestions.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.suggestions}
            contentContainerStyle={styles.suggestionsContent}
          >
            {suggestions.map(known => (
              <View key={known.project} style={styles.suggestion}>
                <Chip
                  label={known.project}
                  onPress={() => form.changeValues(known)}
                />
              </View>
            ))}
          </ScrollView>
        )}
      </View>
      <FieldGrid>
        <TextField
          {...form.getFieldProps('repoPath')}
          {...VERBATIM_INPUT_PROPS}
          placeholder={t('queue.form.repoPathPlaceholder')}
        />
        <TextField
          {...form.getFieldProps('branch')}
          {...VERBATIM_INPUT_PROPS}
          placeholder={t('queue.form.branchPlaceholder')}
        />
      </FieldGrid>
    </>
  );
}

const styles = StyleSheet.create({
  project: { gap: 4 },
  suggestions: { marginHorizontal: -GUTTER },
  suggestionsContent: { gap: 6, paddingHorizontal: GUTTER },
  suggestion: { maxWidth: 240 },
});
