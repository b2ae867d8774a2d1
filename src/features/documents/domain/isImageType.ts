export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}
