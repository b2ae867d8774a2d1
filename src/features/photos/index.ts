export { getPhotosQueryOptions } from './hooks/photosQueryOptions';
export { photoWriteHandler } from './hooks/usePhotoQueue';
export { PhotosScreen } from './screens/PhotosScreen';
