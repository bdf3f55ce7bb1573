// The entry point of the Mac app's bundle. Its exports become the global `BatnapCompanion`.
export { startOnNativeHost } from './native/startOnNativeHost';
export { openScanner } from './scanner/openScanner';
