import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/sheet/Sheet';
import { TextField } from '../../components/TextField';
import {
  CODE_LENGTH,
  parsePairingCode,
  type CodeFormatError,
} from '../../domain/pairing/pairingCode';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  pairingErrorDismissed,
  type PairingError,
} from '../../store/pairing/pairingSlice';
import { pairMac } from '../../store/pairing/pairingThunks';
import { selectIsSyncEnabled } from '../../store/sync/syncSelectors';
import { setSyncOn } from '../../store/sync/syncThunks';
import { PairingStep } from './PairingStep';

function describeError(error: PairingError, t: TFunction): string {
  return error.kind === 'sync'
    ? t('pairing.error.sync', {
        reason: t(`sync.problem.${error.problem}.title`),
      })
    : t(`pairing.error.${error.kind}`);
}

export function PairingSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSyncOn = useAppSelector(selectIsSyncEnabled);
  const { isPairing, error } = useAppSelector(state => state.pairing);
  const [text, setText] = useState('');
  const [formatError, setFormatError] = useState<CodeFormatError | null>(null);

  function handleChange(nextText: string): void {
    setText(nextText);
    setFormatError(null);
    dispatch(pairingErrorDismissed());
  }

  function handleSubmit(): void {
    Keyboard.dismiss();
    const result = parsePairingCode(text);
    if (result.ok) {
      dispatch(pairMac(result.code));
    } else {
      setFormatError(result.error);
    }
  }

  const errorMessage =
    formatError === null
      ? error && describeError(error, t)
      : t(`pairing.error.${formatError}`, { length: CODE_LENGTH });
  // In the footer, the field and its error stay in view however long the steps are.
  const footer = isSyncOn ? (
    <>
      <TextField
        label={t('pairing.codeLabel')}
        isLabelHidden
        placeholder={t('pairing.codePlaceholder')}
        value={text}
        error={errorMessage}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        maxFontSizeMultiplier={1.4}
        style={styles.code}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <Button
        label={t(isPairing ? 'pairing.searching' : 'pairing.confirm')}
        isBusy={isPairing}
        onPress={handleSubmit}
      />
    </>
  ) : (
    <Button
      label={t('pairing.steps.sync.title')}
      icon="cloud-outline"
      onPress={() => dispatch(setSyncOn(true))}
    />
  );

  return (
    <Sheet
      title={t('pairing.pair')}
      hasUnsavedChanges={text.trim() !== ''}
      footer={footer}
    >
      <Card>
        <PairingStep
          number={1}
          title={t(
            isSyncOn ? 'pairing.steps.sync.done' : 'pairing.steps.sync.title',
          )}
          description={t('pairing.steps.sync.description')}
          isDone={isSyncOn}
        />
        <PairingStep
          number={2}
          title={t('pairing.steps.mac.title')}
          description={t('pairing.steps.mac.description')}
        />
        <PairingStep number={3} title={t('pairing.steps.code.title')} />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: 26,
    fontWeight: '600',
    letterSpacing: 3,
    textAlign: 'center',
  },
});
