import { AccessibilityInfo, TextInput } from 'react-native';
import { installLayoutMeasurement } from './installLayoutMeasurement';

export function applyBrowserWorkarounds(): void {
  installLayoutMeasurement();

  // react-native-web lacks this method, and the sheet's text input calls it on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });

  // react-native-web always reports a screen reader, and lacks queued announcements.
  Object.assign(AccessibilityInfo, {
    isScreenReaderEnabled: async () => false,
    announceForAccessibilityWithOptions:
      AccessibilityInfo.announceForAccessibility,
  });

  // Focusing an input of a sheet that is still sliding in would scroll the sheet's container.
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
    focus.call(this, { ...options, preventScroll: true });
  };

  // Revealing a text selection scrolls that container too, which a phone cannot do.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof Element && target.querySelector('[role=dialog]')) {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
