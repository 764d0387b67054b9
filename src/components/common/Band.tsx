import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';
import { Column } from './Layout';

export type BandProps = { children: ReactNode };

/** A white strip that does not scroll: search and filters above a list, or buttons under a form. */
export function Band({ children }: BandProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Column gap="sm" style={styles.inner}>
        {children}
      </Column>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  band: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  inner: { paddingVertical: space.md },
}));
