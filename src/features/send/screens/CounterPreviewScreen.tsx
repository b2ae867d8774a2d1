export function CounterPreviewScreen() {
  return null;
}
