import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@components/buttons/IconButton';
import { BrandMark } from '@components/common/BrandMark';
import { Icon, type Glyph } from '@components/common/Icon';
import { Stack } from '@components/common/Layout';
import { NavyBackdrop } from '@components/common/NavyBackdrop';
import { Text } from '@components/common/Text';
import { FieldScroller } from '@components/inputs/FieldScroller';
import { sizes } from '@theme/metrics';
import { corners } from '@theme/radius';
import { elevation } from '@theme/shadows';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';

export type SignInFrameProps = {
  /** Its last word is set in gold. */
  title: string;
  subtitle?: string;
  /** In place of the app's mark. */
  icon?: Glyph;
  onBack?(): void;
  children: ReactNode;
};

export function SignInFrame({
  title,
  subtitle,
  icon,
  onBack,
  children,
}: SignInFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const lastWordAt = title.lastIndexOf(' ') + 1;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <NavyBackdrop />
      <FieldScroller
        contentContainerStyle={[
          styles.centred,
          { paddingTop: top, paddingBottom: bottom },
        ]}
      >
        <Stack padding="page" gap="lg" style={styles.column}>
          <Stack>
            <View style={styles.plate}>
              {icon ? (
                <Icon glyph={icon} size={40} color="navy" />
              ) : (
                <BrandMark size={60} />
              )}
            </View>
            <Text
              variant="heading"
              color="onNavy"
              align="center"
              role="heading"
            >
              {title.slice(0, lastWordAt)}
              <Text variant="heading" color="gold">
                {title.slice(lastWordAt)}
              </Text>
            </Text>
            {subtitle ? (
              <Text color="onNavyMuted" align="center">
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          <Stack gap="page" style={styles.panel}>
            {children}
          </Stack>
        </Stack>
      </FieldScroller>
      {onBack && (
        <View
          style={[
            styles.back,
            { top: top + space.sm, left: left + space.page },
          ]}
        >
          <IconButton
            variant="onNavy"
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.navy },
  centred: { flexGrow: 1, justifyContent: 'center' },
  column: {
    width: '100%',
    maxWidth: sizes.dialog + 2 * space.page,
    alignSelf: 'center',
  },
  plate: {
    width: 84,
    height: 84,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.panel,
    backgroundColor: colors.white,
  },
  panel: {
    padding: 20,
    borderRadius: corners.panel,
    backgroundColor: colors.card,
    boxShadow: elevation.floating,
  },
  back: { position: 'absolute' },
}));
