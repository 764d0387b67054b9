import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@components/common/Section';
import type { Meeting } from '@domain/meetings/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useMeetingPapers } from '@hooks/usePapers';
import { useIsAdmin } from '@hooks/useSession';
import { PaperGroup } from './PaperGroup';

export type MeetingPapersSectionProps = { meeting: Meeting };

export function MeetingPapersSection({
  meeting,
}: MeetingPapersSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const upload = {
    label: t('documents.upload.title'),
    onPress: () => navigation.navigate('Upload', { meetingId: meeting.id }),
  };
  return (
    <Section
      title={t('common.tabs.Documents')}
      action={useIsAdmin() && meeting.status !== 'cancelled' && upload}
      testID="meeting-papers"
    >
      <PaperGroup papers={useMeetingPapers(meeting.id)} />
    </Section>
  );
}
