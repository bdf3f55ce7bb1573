export function PlanResetSheet() {
  return null;
}
