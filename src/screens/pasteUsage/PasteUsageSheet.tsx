export function PasteUsageSheet() {
  return null;
}
