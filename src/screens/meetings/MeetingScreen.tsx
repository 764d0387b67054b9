import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardPage } from '@screens/shared/BoardPage';
import type { ScreenProps } from '@typings/routes';
import { MeetingDetail } from './MeetingDetail';

export function MeetingScreen({ route }: ScreenProps<'Meeting'>): ReactElement {
  const { t } = useTranslation();
  return (
    <BoardPage title={t('meetings.meeting')}>
      <MeetingDetail meetingId={route.params.meetingId} />
    </BoardPage>
  );
}
