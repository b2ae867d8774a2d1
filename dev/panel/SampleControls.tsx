export function SampleControls() {
  return null;
}
