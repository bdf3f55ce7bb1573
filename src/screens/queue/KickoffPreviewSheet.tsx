export function KickoffPreviewSheet() {
  return null;
}
