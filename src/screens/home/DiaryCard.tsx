import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@components/common/RowCard';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import type { DiaryEntry, MeetingEntry } from '@domain/home/diary';
import { formatDay } from '@domain/time';
import { useOpenBoard } from '@hooks/useOpenBoard';
import { MeetingRow } from '@screens/meetings/MeetingRow';

function MeetingCard({
  board,
  meeting,
  declined,
  clashes,
}: MeetingEntry): ReactElement {
  const { t } = useTranslation();
  const openBoard = useOpenBoard();
  const clashing = clashes.length > 0;
  return (
    <MeetingRow
      meeting={meeting}
      boardZone={board.timeZone}
      note={board.name}
      stripe={clashing ? 'red' : undefined}
      onPress={() =>
        openBoard(board.id, {
          name: 'Meeting',
          params: { meetingId: meeting.id },
        })
      }
    >
      {declined && <Tag tone="grey" label={t('home.allBoards.declined')} />}
      {clashing && (
        <Tag
          tone="red"
          icon={TriangleAlert}
          label={t('home.allBoards.clash')}
        />
      )}
      {clashes.map(other => (
        <Text key={other.meeting.id} variant="detail" color="redText">
          {t('home.allBoards.clashesWith', {
            title: other.meeting.title,
            board: other.board.name,
          })}
        </Text>
      ))}
    </MeetingRow>
  );
}

export type DiaryCardProps = { entry: DiaryEntry };

export function DiaryCard({ entry }: DiaryCardProps): ReactElement {
  const { t } = useTranslation();
  const openBoard = useOpenBoard();
  if ('meeting' in entry) return <MeetingCard {...entry} />;
  const { board, item, day } = entry;
  return (
    <RowCard
      icon={ListChecks}
      tone={day ? 'gold' : 'red'}
      title={item.title}
      detail={[
        board.name,
        day
          ? t('home.allBoards.actionItem')
          : t('actionItems.due.on', { date: formatDay(item.dueDate) }),
      ]}
      onPress={() =>
        openBoard(board.id, {
          name: 'ActionItem',
          params: { actionItemId: item.id },
        })
      }
    />
  );
}
