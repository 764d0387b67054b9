import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { t } from '@domain/text';
import { themedStyles } from '@theme/ThemeProvider';
import { Stack } from './Layout';
import { StateMessage } from './StateMessage';

/** Takes the app's place when it meets data in a format newer than its own. */
export function UpdateNeeded(): ReactElement {
  const styles = useStyles();
  return (
    <Stack grow justify="center" style={styles.page}>
      <StateMessage
        icon={CircleAlert}
        title={t('common.outdated.title')}
        hint={t('common.outdated.hint')}
      />
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  page: { backgroundColor: colors.page },
}));
