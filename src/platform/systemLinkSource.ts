import type { LinkSource } from '../services/LinkSource';
import NativeLinks from './specs/NativeLinks';

export const systemLinkSource: LinkSource = {
  subscribe(onLink) {
    const subscription = NativeLinks.onLink(onLink);
    NativeLinks.startObserving();
    return () => subscription.remove();
  },
};
