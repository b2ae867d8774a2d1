export function TrackingControls() {
  return null;
}
