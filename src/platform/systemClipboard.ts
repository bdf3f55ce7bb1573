import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../services/Clipboard';

export const systemClipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: async text => NativeClipboard.setString(text),
};
