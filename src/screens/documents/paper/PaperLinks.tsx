import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import GitCompare from 'lucide-react-native/icons/git-compare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Inline } from '@components/common/Layout';
import { RowCard } from '@components/common/RowCard';
import type { Paper } from '@domain/documents/records';
import { formatInstant } from '@domain/time';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useMeeting } from '@hooks/useMeetings';
import { useVersions } from '@hooks/usePapers';
import { useReadMark } from '@hooks/useReadMarks';
import { useIsAdmin } from '@hooks/useSession';
import { ThreadRow } from '@screens/discussion/ThreadRow';

export type PaperLinksProps = { paper: Paper };

export function PaperLinks({ paper }: PaperLinksProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const documentId = paper.id;
  const reading = useIsAdmin() ? 'engagement' : 'myReading';
  const meeting = useMeeting(paper.meetingId).data;
  const versions = useVersions(documentId).data ?? [];
  const mark = useReadMark(documentId).data;
  const lastRead = versions.find(
    ({ id, version }) =>
      id === mark?.versionId && version < paper.currentVersion,
  );
  const sinceLastRead = lastRead && {
    fromVersionId: lastRead.id,
    toVersionId: paper.currentVersionId,
  };
  return (
    <>
      <Inline wrap>
        <Button
          grow
          icon={BookOpen}
          label={t('documents.paper.read')}
          onPress={() => navigate('Viewer', { documentId })}
        />
        {versions.length > 1 && (
          <Button
            grow
            variant="outlined"
            icon={GitCompare}
            label={t(`documents.paper.${lastRead ? 'whatChanged' : 'compare'}`)}
            onPress={() =>
              navigate('Compare', { documentId, ...sinceLastRead })
            }
          />
        )}
      </Inline>
      {meeting && (
        <RowCard
          compact
          icon={CalendarDays}
          title={meeting.title}
          detail={formatInstant(meeting.startAt, 'weekdayDate')}
          onPress={() => navigate('Meeting', { meetingId: meeting.id })}
        />
      )}
      <ThreadRow subjectType="document" subjectId={documentId} />
      <RowCard
        compact
        icon={ChartColumn}
        title={t(`documents.paper.${reading}`)}
        detail={t(`documents.paper.${reading}Hint`)}
        onPress={() => navigate('Engagement', { documentId })}
      />
    </>
  );
}
