import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@theme/ThemeProvider';
import { Card } from './Card';

export type RowGroupProps = { children: ReactNode; testID?: string };

/** Rows on one card, parted by hairlines. */
export function RowGroup({ children, testID }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Card flush testID={testID}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={(row as ReactElement).key}
          style={index > 0 && styles.parted}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  parted: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
