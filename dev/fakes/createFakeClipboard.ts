import type { Clipboard } from '../../src/services/Clipboard';

export function createFakeClipboard(): Clipboard {
  let content = '';
  return {
    readText: async () => content,
    async writeText(text) {
      content = text;
    },
  };
}
