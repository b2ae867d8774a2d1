import { clsx } from 'clsx';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, View, type ImageProps } from 'react-native';

import { Icon } from '../ui';
import { useFileQuery } from './useFileQuery';

interface StoredImageProps extends Pick<ImageProps, 'resizeMode'> {
  fileId: string;
  label: string;
  /** Sets the size and the corner radius. */
  className: string;
}

/** An uploaded image. An icon takes its place until it has loaded. */
export function StoredImage({ fileId, label, resizeMode, className }: StoredImageProps) {
  const file = useFileQuery(fileId).data;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={clsx('items-center justify-center overflow-hidden bg-muted', className)}
    >
      {file ? (
        <Image
          source={{ uri: file.uri }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          className="absolute inset-0"
        />
      ) : (
        <Icon icon={ImageIcon} color="muted-foreground" />
      )}
    </View>
  );
}
