export function FileViewerScreen() {
  return null;
}
