import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Gavel from 'lucide-react-native/icons/gavel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/common/Card';
import type { Glyph } from '@components/common/Icon';
import { IconTile } from '@components/common/IconTile';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import type { Notification } from '@domain/account/records';
import { formatInstant } from '@domain/time';
import { useOpenBoard } from '@hooks/useOpenBoard';
import { corners } from '@theme/radius';
import { themedStyles } from '@theme/ThemeProvider';
import { destinationOf } from '@utils/noticeRoutes';

const GLYPHS: Record<Notification['linkType'], Glyph> = {
  meeting: CalendarDays,
  document: FileText,
  actionItem: ListChecks,
  survey: ClipboardList,
  resolution: Gavel,
  minutes: NotebookPen,
  thread: MessagesSquare,
  announcement: Megaphone,
  person: UserRound,
};

export type NotificationRowProps = { notice: Notification };

export function NotificationRow({
  notice,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openBoard = useOpenBoard();
  const tone = notice.read ? undefined : 'gold';
  return (
    <Card
      tint={tone}
      stripe={tone}
      onPress={() => openBoard(notice.boardId, destinationOf(notice))}
    >
      <Inline gap="md" align="flex-start">
        <IconTile icon={GLYPHS[notice.linkType]} size={38} />
        <Stack grow gap="xs">
          <Text variant={notice.read ? 'strong' : 'title'}>{notice.title}</Text>
          <Text variant="detail" color="secondary" numberOfLines={4}>
            {notice.body}
          </Text>
          <Text variant="caption" color="secondary">
            {formatInstant(notice.createdAt, 'time')}
          </Text>
        </Stack>
        {!notice.read && (
          <View
            role="img"
            aria-label={t('account.inbox.unread')}
            style={styles.dot}
          />
        )}
      </Inline>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  dot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: corners.round,
    backgroundColor: colors.red,
  },
}));
