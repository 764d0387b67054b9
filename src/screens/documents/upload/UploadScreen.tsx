import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { choiceOf, placementFor } from '@domain/documents/forms';
import { foldersIn } from '@domain/documents/folderTree';
import { useMeeting } from '@hooks/useMeetings';
import { useFolders, usePaper } from '@hooks/usePapers';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { allLive } from '@utils/live';
import { UploadPage } from './UploadPage';

export function UploadScreen({
  route: { params },
}: ScreenProps<'Upload'>): ReactElement {
  const { t } = useTranslation();
  const live = allLive({
    folders: useFolders(),
    meeting: useMeeting(params.meetingId ?? null),
    paper: usePaper(params.documentId ?? null),
  });
  return (
    <PageWhenLoaded title={t('documents.upload.title')} live={live}>
      {({ folders, meeting, paper }) => {
        const start = {
          folderId: params.folderId ?? foldersIn(folders, null)[0]?.id ?? '',
          meetingId: meeting?.id ?? '',
          // A committee's papers are for that committee unless someone says otherwise.
          access: choiceOf({
            accessCommitteeIds: meeting?.committeeId
              ? [meeting.committeeId]
              : [],
            visibleToLeaders: false,
          }),
        };
        return (
          <UploadPage start={placementFor(start, [], paper)} replaces={paper} />
        );
      }}
    </PageWhenLoaded>
  );
}
