import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';

/** "inactive" covers system prompts and the app switcher, so it does not change the state. */
export const systemAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(onChange) {
    let wasForeground = AppState.currentState === 'active';
    const subscription = AppState.addEventListener('change', status => {
      const isForeground =
        status === 'active' || (wasForeground && status !== 'background');
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        onChange(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
