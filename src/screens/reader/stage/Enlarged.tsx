import { useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { PageSize } from '@domain/documents/pageText';
import { usePlatform } from '@hooks/usePlatform';
import type { LocalFile } from '@typings/files';

/** The longest side of a bitmap that every phone can draw. */
const MAX_PIXELS = 4096;

/** How many times larger a zoomed page is drawn. Whole steps, since each change draws it again. */
export function sharpnessFor(
  scale: number,
  { width, height }: PageSize,
): number {
  const most = MAX_PIXELS / (Math.max(width, height) * PixelRatio.get());
  return Math.max(1, Math.min(Math.ceil(scale - 0.1), most));
}

export type EnlargedProps = {
  size: PageSize;
  by: number;
  hidden?: boolean;
  children: ReactNode;
};

/** Lays its children out larger than the page and shrinks them onto it, so that they stay sharp in a zoom. */
export function Enlarged({
  size,
  by,
  hidden,
  children,
}: EnlargedProps): ReactElement {
  const larger = {
    width: size.width * by,
    height: size.height * by,
    transform: [{ scale: 1 / by }],
  };
  return (
    <View style={[styles.layer, larger, hidden && styles.hidden]}>
      {children}
    </View>
  );
}

export type SharpPageProps = {
  file: LocalFile;
  page: number;
  size: PageSize;
  by: number;
};

/** Covers the ordinary drawing only once it is ready, so that a zoom never blanks the page. */
export function SharpPage({
  file,
  page,
  size,
  by,
}: SharpPageProps): ReactElement {
  const { PdfPage } = usePlatform();
  const [drawn, setDrawn] = useState(false);
  return (
    <Enlarged size={size} by={by} hidden={!drawn}>
      <PdfPage
        file={file}
        page={page}
        width={size.width * by}
        height={size.height * by}
        onRendered={() => setDrawn(true)}
        onError={() => setDrawn(false)}
      />
    </Enlarged>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  hidden: { opacity: 0 },
});
