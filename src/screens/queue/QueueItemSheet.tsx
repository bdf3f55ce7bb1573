export function QueueItemSheet() {
  return null;
}
