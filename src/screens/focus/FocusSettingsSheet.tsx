export function FocusSettingsSheet() {
  return null;
}
