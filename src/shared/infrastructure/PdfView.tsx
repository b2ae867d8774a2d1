import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../services';
import { useTheme } from '../theme/useTheme';

export function PdfView({ uri, isThumbnail, onPageCount, onError }: PdfViewProps) {
  const { colors } = useTheme();
  return (
    <PdfRendererView
      // Android opens `source` as a path without decoding it, and iOS parses it as a URL.
      source={Platform.OS === 'android' ? decodeURI(uri) : uri}
      singlePage={isThumbnail}
      style={{ backgroundColor: colors.muted }}
      onPageChange={(_pageIndex, pageCount) => onPageCount?.(pageCount)}
      onError={onError}
    />
  );
}
