import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Band } from '@components/common/Band';
import { TitleBar, type TitleBarProps } from '@components/headers/TitleBar';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { themedStyles } from '@theme/ThemeProvider';
import { OfflineBanner } from './OfflineBanner';

export type PageProps = TitleBarProps & {
  /** Usually one `Scroller` or `LiveList`, perhaps with a `Band` and an `AddButton`. */
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
};

/** Every screen's frame: title bar, offline banner, safe areas and room for the keyboard. */
export function Page({ children, footer, ...bar }: PageProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { bottom, left, right } = useSafeAreaInsets();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const clearOfEdges = {
    paddingBottom: inTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-clearOfEdges.paddingBottom}
      style={styles.page}
    >
      <TitleBar
        onBack={
          !inTab && navigation.canGoBack() ? navigation.goBack : undefined
        }
        {...bar}
      />
      <OfflineBanner />
      <View
        style={[styles.page, clearOfEdges, footer ? styles.underFooter : null]}
      >
        <View style={styles.page}>{children}</View>
        {footer ? <Band>{footer}</Band> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  underFooter: { backgroundColor: colors.card },
}));
