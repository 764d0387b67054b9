import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';

export type CardSliceProps = {
  isTop: boolean;
  isBottom: boolean;
  isCurrent: boolean;
  children: ReactNode;
};

/** Part of a card. A change may run for pages, so its card is drawn one list entry at a time. */
export function CardSlice({
  isTop,
  isBottom,
  isCurrent,
  children,
}: CardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.slice,
        isTop && styles.top,
        isBottom && styles.bottom,
        isCurrent && styles.current,
      ]}
    >
      {children}
    </View>
  );
}

const EDGE = 2;

const useStyles = themedStyles(colors => ({
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.card,
    borderLeftWidth: EDGE,
    borderRightWidth: EDGE,
  },
  top: {
    marginTop: space.xs,
    borderTopWidth: EDGE,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  bottom: {
    marginBottom: space.xs,
    borderBottomWidth: EDGE,
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
  },
  current: { borderColor: colors.goldDeep },
}));
