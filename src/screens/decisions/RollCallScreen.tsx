import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { takeRollCall } from '@domain/decisions/contracts';
import type { Meeting } from '@domain/meetings/records';
import { useAction } from '@hooks/useAction';
import { useCloseWhenSaved } from '@hooks/useCloseWhenSaved';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { useMeeting } from '@hooks/useMeetings';
import { useIsRecordLocked } from '@hooks/useRollCall';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useIsAdmin } from '@hooks/useSession';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import { SaveBar } from '@screens/shared/SaveBar';
import type { ScreenProps } from '@typings/routes';
import { RollCallList } from './RollCallList';

function RollCallPage({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const locked = useIsRecordLocked(meeting.id);
  const editable = useIsAdmin() && !locked;
  // Only changes are sent, so two administrators never undo each other's marks.
  const form = useSchemaForm({
    schema: takeRollCall.input,
    defaults: { meetingId: meeting.id, presence: {} },
    save: useAction(takeRollCall),
    onSaved: useCloseWhenSaved(),
  });
  useLeaveGuard(form.unsaved);
  const { field } = useController({ control: form.control, name: 'presence' });

  return (
    <Page
      title={t('decisions.rollCall.title')}
      subtitle={meeting.title}
      footer={
        editable && (
          <SaveBar form={form} saveLabel={t('decisions.rollCall.save')} />
        )
      }
    >
      <RollCallList
        meeting={meeting}
        unsaved={field.value}
        onMark={
          editable
            ? marks => field.onChange({ ...field.value, ...marks })
            : undefined
        }
      />
    </Page>
  );
}

export function RollCallScreen({
  route,
}: ScreenProps<'RollCall'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('decisions.rollCall.title')}
      live={useMeeting(route.params.meetingId)}
    >
      {meeting => <RollCallPage meeting={meeting} />}
    </PageWhenLoaded>
  );
}
