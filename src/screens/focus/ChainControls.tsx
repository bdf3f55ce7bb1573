import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircleButton } from '../../components/CircleButton';
import {
  pauseFocusChain,
  resumeFocusChain,
  skipChainPhase,
} from '../../domain/focus/focusChain';
import type { FocusChain } from '../../domain/focus/focusChainSchema';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { changeChain, stopRunningChain } from '../../store/focus/focusThunks';
import type { AppThunk } from '../../store/storeTypes';

const PRIMARY_BUTTON_SIZE = 72;
const SIDE_BUTTON_SIZE = 54;

export function ChainControls({ chain }: { chain: FocusChain }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isPaused = chain.pausedAt !== null;
  const isWaiting = chain.currentPhase?.kind === 'wait';

  function handlePress(thunk: AppThunk): void {
    haptics.play('impact');
    dispatch(thunk);
  }

  return (
    <View style={styles.controls}>
      <CircleButton
        icon="stop"
        label={t('focus.stop')}
        size={SIDE_BUTTON_SIZE}
        onPress={() => handlePress(stopRunningChain())}
      />
      <CircleButton
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'focus.resume' : 'focus.pause')}
        size={PRIMARY_BUTTON_SIZE}
        isPrimary
        isDisabled={isWaiting}
        onPress={() =>
          handlePress(
            changeChain(isPaused ? resumeFocusChain : pauseFocusChain),
          )
        }
      />
      <CircleButton
        icon="play-skip-forward"
        label={t(isWaiting ? 'focus.skipWait' : 'focus.skip')}
        size={SIDE_BUTTON_SIZE}
        onPress={() => handlePress(changeChain(skipChainPhase))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 22 },
});
