import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { useOnline } from '@hooks/useSession';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Inline role="status" style={styles.banner}>
      <Icon glyph={CloudOff} size={16} color="onGold" />
      <Text variant="caption" color="onGold" maxFontSizeMultiplier={1.4}>
        {t('common.offlineBanner')}
      </Text>
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    paddingHorizontal: space.page,
    paddingVertical: 6,
    backgroundColor: colors.goldSoft,
  },
}));
