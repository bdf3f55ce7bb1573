import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../hooks/useServices';
import { LiveBat, type LiveBatHandle } from './LiveBat';
import type { BatProps } from './StillBat';

const POKE_ACTIONS = [{ name: 'activate' }];

/** The live mascot, which reacts to a poke. */
export const Bat = memo(function BatView(props: BatProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const batRef = useRef<LiveBatHandle>(null);

  function handlePoke(touchX: number): void {
    haptics.play('impact');
    batRef.current?.startPoke(touchX < props.width / 2 ? -1 : 1);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(event => handlePoke(event.x));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={t('home.bat.label', { pose: t(`home.pose.${props.pose}`) })}
        accessibilityHint={t('home.bat.hint')}
        accessibilityActions={POKE_ACTIONS}
        onAccessibilityAction={() => handlePoke(0)}
      >
        <LiveBat ref={batRef} {...props} />
      </View>
    </GestureDetector>
  );
});
