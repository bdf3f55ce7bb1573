import type { LinkSource } from '../../src/services/LinkSource';
import { createEmitter } from './createEmitter';

export type FakeLinkSource = LinkSource & { open(link: string): void };

export function createFakeLinkSource(): FakeLinkSource {
  const links = createEmitter<string>();
  const pendingLinks: string[] = [];
  return {
    open(link) {
      if (links.getListenerCount() > 0) {
        links.emit(link);
      } else {
        pendingLinks.push(link);
      }
    },
    subscribe(onLink) {
      const unsubscribe = links.subscribe(onLink);
      pendingLinks.splice(0).forEach(links.emit);
      return unsubscribe;
    },
  };
}
