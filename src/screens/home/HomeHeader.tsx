import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@components/buttons/IconButton';
import { Tappable } from '@components/buttons/Tappable';
import { Icon } from '@components/common/Icon';
import { Column, Inline } from '@components/common/Layout';
import { NavyBackdrop } from '@components/common/NavyBackdrop';
import { Text } from '@components/common/Text';
import type { Instant } from '@domain/time';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useBoard } from '@hooks/useBoard';
import { useUnreadCount } from '@hooks/useNotifications';
import { useProfile } from '@hooks/useProfile';
import { useMembership } from '@hooks/useSession';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { themedStyles } from '@theme/ThemeProvider';

function partOfDay(now: Instant): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export type HomeHeaderProps = { now: Instant };

export function HomeHeader({ now }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const { boardId, userId } = useMembership();
  const boardName = useBoard().data?.name ?? '';
  // The whole name, since its first word may be a title or a family name.
  const name = useProfile().data?.fullName;
  const greeting = t(`home.greeting.${partOfDay(now)}`);
  const welcome = name ? t('home.greetingNamed', { greeting, name }) : greeting;

  return (
    <View
      style={[
        styles.header,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <NavyBackdrop />
      <Column>
        <Inline gap="md">
          <PersonAvatar userId={userId} ringed />
          <Tappable
            style={styles.words}
            aria-label={[welcome, boardName, t('common.switchBoard')].join(
              ', ',
            )}
            onPress={() => navigate('BoardSwitcher')}
          >
            <Text
              variant="detail"
              color="onNavyMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {welcome}
            </Text>
            <Inline gap="xs">
              <Text
                variant="button"
                color="onNavy"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {boardName}
              </Text>
              <Icon glyph={ChevronDown} size={16} color="gold" />
            </Inline>
          </Tappable>
          <IconButton
            variant="onNavy"
            icon={Bell}
            label={t('account.inbox.title')}
            unread={useUnreadCount(boardId)}
            onPress={() => navigate('Notifications')}
          />
        </Inline>
      </Column>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: { backgroundColor: colors.navy },
  words: { flex: 1 },
}));
