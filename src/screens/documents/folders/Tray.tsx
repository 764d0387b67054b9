import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from '@components/common/Layout';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';

export type TrayProps = {
  /** The folder's card. */
  head?: ReactNode;
  /** A long list draws its tray a row at a time. */
  continues?: boolean;
  children?: ReactNode;
};

/** The inset under a folder's card, which holds its contents. */
export function Tray({ head, continues, children }: TrayProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.tray, head ? styles.top : null, !continues && styles.end]}
    >
      {head}
      {children ? (
        <Stack gap="sm" style={styles.rows}>
          {children}
        </Stack>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tray: { backgroundColor: colors.navyTint },
  rows: { paddingHorizontal: space.sm, paddingTop: space.sm },
  top: {
    borderTopLeftRadius: corners.hero,
    borderTopRightRadius: corners.hero,
  },
  end: {
    paddingBottom: space.sm,
    borderBottomLeftRadius: corners.hero,
    borderBottomRightRadius: corners.hero,
  },
}));
