import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { sizes } from '@theme/metrics';
import { corners } from '@theme/radius';
import { themedStyles } from '@theme/ThemeProvider';

const THUMB = 16;
const TRACK = 4;

export type ScrubberProps = {
  page: number;
  pageCount: number;
  /** The page under the finger, and null once it lifts. Pages passed on the way are not opened. */
  onScrub(page: number | null): void;
  onChoose(page: number): void;
};

export function Scrubber({
  page,
  pageCount,
  onScrub,
  onChoose,
}: ScrubberProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  function pageAt(x: number): number {
    const share = Math.min(Math.max((x - THUMB / 2) / (width - THUMB), 0), 1);
    return 1 + Math.round(share * (pageCount - 1));
  }
  const follow = (x: number): void => onScrub(pageAt(x));
  const lift = (x: number): void => {
    onScrub(null);
    onChoose(pageAt(x));
  };
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: ({ x }) => scheduleOnRN(follow, x),
    onUpdate: ({ x }) => scheduleOnRN(follow, x),
    onFinalize: ({ x }) => scheduleOnRN(lift, x),
  });

  const percent = pageCount > 1 ? ((page - 1) * 100) / (pageCount - 1) : 100;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('reader.viewer.scrubber')}
        aria-valuemin={1}
        aria-valuemax={pageCount}
        aria-valuenow={page}
        aria-valuetext={t('reader.pageOf', { page, pageCount })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChoose(page + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.passed, { width: `${percent}%` }]} />
          <View style={[styles.thumb, { left: `${percent}%` }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(colors => ({
  target: {
    flex: 1,
    height: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: THUMB / 2,
  },
  track: {
    height: TRACK,
    borderRadius: corners.round,
    backgroundColor: colors.glass,
    pointerEvents: 'none',
  },
  passed: {
    height: TRACK,
    borderRadius: corners.round,
    backgroundColor: colors.gold,
  },
  thumb: {
    position: 'absolute',
    top: (TRACK - THUMB) / 2,
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: corners.round,
    backgroundColor: colors.gold,
  },
}));
