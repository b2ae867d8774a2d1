import FileText from 'lucide-react-native/icons/file-text';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useServices } from '../../../shared/services';
import { useTheme } from '../../../shared/theme/useTheme';
import { Icon } from '../../../shared/ui';

interface PdfThumbnailProps {
  uri?: string;
  isLoading: boolean;
  onPress(): void;
}

/** The top of the first page. Screen readers use the preview button beside it. */
export function PdfThumbnail({ uri, isLoading, onPress }: PdfThumbnailProps) {
  const { PdfView } = useServices();
  const { colors } = useTheme();
  const placeholder = isLoading ? (
    <ActivityIndicator color={colors['muted-foreground']} />
  ) : (
    <Icon icon={FileText} color="muted-foreground" size={40} />
  );
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      className="aspect-[9/5] items-center overflow-hidden bg-muted active:opacity-80"
    >
      {uri ? (
        <View
          pointerEvents="none"
          className="absolute top-4 aspect-[17/22] w-3/4 border border-border"
        >
          <PdfView uri={uri} isThumbnail />
        </View>
      ) : (
        <View className="flex-1 justify-center">{placeholder}</View>
      )}
    </Pressable>
  );
}
