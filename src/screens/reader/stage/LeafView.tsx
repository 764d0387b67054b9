import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { usePaperFile } from '@hooks/usePaperFile';
import { usePlatform } from '@hooks/usePlatform';
import { leafKey, type Leaf } from '@hooks/useReadingPlace';
import { elevation } from '@theme/shadows';
import { themedStyles } from '@theme/ThemeProvider';
import type { LocalFile } from '@typings/files';
import { Enlarged, sharpnessFor, SharpPage } from './Enlarged';
import type { StageSize } from './framing';
import { PageOverlay, type OverlayContent } from './PageOverlay';
import { useFittedPage } from './useFittedPage';
import { frameOf, type Lens } from './useZoom';

export type LeafViewProps = Leaf &
  OverlayContent & {
    /** The value of `position` at which this leaf is in view. */
    turns: number;
    position: SharedValue<number>;
    lens: Lens;
    stage: StageSize;
    scale: number;
    present: boolean;
    mayDraw: boolean;
    /** These two are told the leaf's key, and only while it is the present one. */
    onShown(key: string): void;
    onFailed(key: string): void;
  };

/** One page with all that is drawn on it, zoomed and slid as one. */
export const LeafView = memo(function LeafViewBody({
  version,
  page,
  turns,
  position,
  lens,
  stage,
  scale,
  present,
  mayDraw,
  onShown,
  onFailed,
  ...overlay
}: LeafViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfPage } = usePlatform();
  const key = leafKey({ version, page });
  const size = useFittedPage({ version, page }, stage);
  const file = usePaperFile(version).data;
  const [outcome, setOutcome] = useState<{ file: LocalFile; drawn: boolean }>();
  const drawn = outcome?.file === file ? outcome?.drawn : undefined;
  const sharpness = sharpnessFor(scale, size);

  useEffect(() => {
    if (present && drawn !== undefined) (drawn ? onShown : onFailed)(key);
  }, [present, drawn, key, onShown, onFailed]);

  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: (turns - position.get()) * stage.width }],
  }));
  const zooming = useAnimatedStyle(() => {
    const frame = frameOf(lens, key, size, stage);
    return {
      transform: [
        { translateX: frame.x },
        { translateY: frame.y },
        { scale: frame.scale },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden={!present}
      style={[StyleSheet.absoluteFill, styles.slot, sliding]}
    >
      <Animated.View
        accessible
        role="img"
        aria-label={t('reader.pageOf', { page, pageCount: version.pageCount })}
        aria-busy={!drawn}
        style={[styles.paper, size, zooming]}
      >
        {file && (mayDraw || drawn) && (
          <PdfPage
            file={file}
            page={page}
            {...size}
            onRendered={() => setOutcome({ file, drawn: true })}
            onError={() => setOutcome({ file, drawn: false })}
          />
        )}
        {file && drawn && sharpness > 1 && (
          <SharpPage
            key={sharpness}
            file={file}
            page={page}
            size={size}
            by={sharpness}
          />
        )}
        <Enlarged size={size} by={sharpness}>
          <PageOverlay size={size} scale={scale} {...overlay} />
        </Enlarged>
      </Animated.View>
    </Animated.View>
  );
});

const useStyles = themedStyles(colors => ({
  slot: { overflow: 'hidden', pointerEvents: 'none' },
  paper: {
    transformOrigin: 'left top',
    backgroundColor: colors.white,
    boxShadow: elevation.floating,
  },
}));
