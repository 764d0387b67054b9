import type { ReactElement } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import { useColors } from '@theme/ThemeProvider';
import type { PdfPageProps } from '@typings/pageViews';

const FIT_BOTH = 2;

const nothing = (): ReactElement => <View />;

export function PdfPage({
  file,
  page,
  width,
  height,
  onRendered,
  onError,
}: PdfPageProps): ReactElement {
  const frame = { width, height, backgroundColor: useColors().clear };
  return (
    <View pointerEvents="none" style={frame}>
      <Pdf
        // The native views fit a page to their size only while loading it.
        key={`${file.uri}/${page}/${width}`}
        source={{ uri: file.uri }}
        page={page}
        singlePage
        spacing={0}
        scale={1}
        fitPolicy={FIT_BOTH}
        trustAllCerts={false}
        enableTextSelection={false}
        renderActivityIndicator={nothing}
        onLoadComplete={() => onRendered?.()}
        onError={onError}
        style={frame}
      />
    </View>
  );
}
