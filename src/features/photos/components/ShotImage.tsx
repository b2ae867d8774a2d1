import { clsx } from 'clsx';
import { Image, View, type ImageProps } from 'react-native';

import { StoredImage } from '../../../shared/files';
import { getCurrentLanguage } from '../../../shared/i18n';
import type { ShotEntry } from '../domain/shotList';

interface ShotImageProps extends Pick<ImageProps, 'resizeMode'> {
  entry: ShotEntry;
  /** Sets the size and the corner radius. */
  className: string;
}

/** The shot's newest photo: the queued one, else the uploaded one. */
export function ShotImage({ entry, resizeMode, className }: ShotImageProps) {
  const label = entry.label[getCurrentLanguage()];
  if (entry.queuedFile) {
    return (
      <View className={clsx('overflow-hidden bg-muted', className)}>
        <Image
          alt={label}
          source={{ uri: entry.queuedFile.uri }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          className="absolute inset-0"
        />
      </View>
    );
  }
  return entry.file_id ? (
    <StoredImage
      fileId={entry.file_id}
      label={label}
      resizeMode={resizeMode}
      className={className}
    />
  ) : null;
}
