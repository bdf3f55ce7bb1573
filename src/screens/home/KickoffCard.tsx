export function KickoffCard() {
  return null;
}
