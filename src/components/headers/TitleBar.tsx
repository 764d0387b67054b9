import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  IconButton,
  type IconButtonProps,
} from '@components/buttons/IconButton';
import { Tappable } from '@components/buttons/Tappable';
import { Icon } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { sizes } from '@theme/metrics';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';

export type TitleBarProps = {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Makes the title a button. Screen readers say its label after the title. */
  titleAction?: { label: string; onPress(): void };
  actions?: (Omit<IconButtonProps, 'variant'> | false | null | undefined)[];
};

export function TitleBar({
  title,
  subtitle,
  onBack,
  titleAction,
  actions = [],
}: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const words = (
    <>
      <Text
        variant="bar"
        color="onNavy"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        role={titleAction ? undefined : 'heading'}
      >
        {title}
      </Text>
      {subtitle ? (
        <Inline gap="xs">
          <Text
            variant="caption"
            color="onNavyMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Text>
          {titleAction && <Icon glyph={ChevronDown} size={14} color="gold" />}
        </Inline>
      ) : null}
    </>
  );
  return (
    <Inline
      style={[
        styles.bar,
        {
          paddingTop: top + space.sm,
          paddingLeft: left + space.page,
          paddingRight: right + space.page,
        },
      ]}
    >
      {onBack && (
        <IconButton
          variant="onNavy"
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {titleAction ? (
        <Tappable
          style={styles.words}
          aria-label={[title, subtitle, titleAction.label].join(', ')}
          onPress={titleAction.onPress}
        >
          {words}
        </Tappable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {actions.map(
        action =>
          action && (
            <IconButton key={action.label} variant="onNavy" {...action} />
          ),
      )}
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { backgroundColor: colors.navy, paddingBottom: space.sm },
  words: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
}));
