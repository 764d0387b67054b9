import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoard } from '@hooks/useBoard';
import { Page } from '@screens/shared/Page';
import type { ScreenProps } from '@typings/routes';
import { MeetingDetail } from './MeetingDetail';

export function MeetingScreen({ route }: ScreenProps<'Meeting'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('meetings.meeting')} subtitle={useBoard().data?.name}>
      <MeetingDetail meetingId={route.params.meetingId} />
    </Page>
  );
}
