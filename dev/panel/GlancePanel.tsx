export function GlancePanel() {
  return null;
}
