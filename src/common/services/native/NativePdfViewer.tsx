import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/sizes';
import type { PdfViewerProps } from '../PdfViewer';

const FIT_WIDTH = 0;
const MAX_ZOOM = 5;

export function NativePdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_ZOOM}
      spacing={SPACING.sm}
      trustAllCerts={false}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.surfaceSunken },
});
