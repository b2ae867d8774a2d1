export function PhotosScreen() {
  return null;
}
