export { PermissionNotice } from './PermissionNotice';
export { StoredImage } from './StoredImage';
export { useFilePicker } from './useFilePicker';
export { useFileQuery } from './useFileQuery';
