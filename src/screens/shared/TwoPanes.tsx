import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Stack } from '@components/common/Layout';
import {
  StateMessage,
  type StateMessageProps,
} from '@components/common/StateMessage';
import { sizes } from '@theme/metrics';
import { themedStyles } from '@theme/ThemeProvider';

/** A phone on its side is wide enough, but too low. */
const MIN_HEIGHT = 560;

export function useTwoPanes(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= sizes.twoPanes && height >= MIN_HEIGHT;
}

export type TwoPanesProps = {
  children: ReactNode;
  /** What is chosen in the list; `prompt` shows while nothing is. */
  detail: ReactNode;
  prompt: StateMessageProps;
};

/** A list beside its detail on tablets, and the list alone on phones. */
export function TwoPanes({
  children,
  detail,
  prompt,
}: TwoPanesProps): ReactElement {
  const styles = useStyles();
  const wide = useTwoPanes();
  return (
    <View style={styles.panes}>
      <View style={wide ? styles.list : styles.whole}>{children}</View>
      {wide && (
        <Stack grow justify="center">
          {detail || <StateMessage {...prompt} />}
        </Stack>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: {
    width: sizes.listPane,
    borderRightWidth: 1,
    borderRightColor: colors.navyTint,
  },
  whole: { flex: 1 },
}));
