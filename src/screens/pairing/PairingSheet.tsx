export function PairingSheet() {
  return null;
}
