import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@components/modals/FeedbackProvider';
import {
  createMeeting,
  editMeeting,
  publishMeeting,
} from '@domain/meetings/contracts';
import {
  meetingDetails,
  scheduleOf,
  type MeetingValues,
} from '@domain/meetings/details';
import type { Meeting } from '@domain/meetings/records';
import { meetingStatusAt } from '@domain/meetings/status';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useSchemaForm, type SchemaForm } from '@hooks/useSchemaForm';
import { useServices } from '@hooks/useServices';
import { useMembership } from '@hooks/useSession';

export type MeetingFormProps = {
  initial: MeetingValues;
  editing?: Meeting;
  copyAgendaFrom?: Meeting;
};

export type SaveOptions = { asDraft: boolean; askAgain: boolean };

export function useMeetingForm({
  initial,
  editing,
  copyAgendaFrom,
}: MeetingFormProps): {
  form: SchemaForm<MeetingValues>;
  save(options: SaveOptions): Promise<void>;
} {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const { call, clock } = useServices();
  const { boardId } = useMembership();
  const chosen = useRef<SaveOptions>({ asDraft: true, askAgain: false });

  async function store(
    values: MeetingValues,
  ): Promise<{ meetingId: string; publish: boolean }> {
    const { asDraft, askAgain } = chosen.current;
    const publish = !asDraft && (editing?.status ?? 'draft') === 'draft';
    if (!editing) {
      const created = await call(createMeeting, {
        ...values,
        boardId,
        publish,
        copyAgendaFrom: copyAgendaFrom?.id,
      });
      return { ...created, publish };
    }
    const meetingId = editing.id;
    await call(editMeeting, { ...values, meetingId, askAgain });
    if (publish) await call(publishMeeting, { meetingId });
    return { meetingId, publish };
  }

  const form = useSchemaForm({
    schema: meetingDetails,
    shared: editing !== undefined,
    defaults: initial,
    // A slip in the date would start the meeting, which cannot be undone.
    ask: details =>
      !chosen.current.asDraft &&
      scheduleOf(details).startAt <= clock.now() &&
      !(editing && meetingStatusAt(editing, clock.now()) === 'in_progress') && {
        title: t('meetings.startsInPast.title'),
        message: t('meetings.startsInPast.message'),
        confirmLabel: t('meetings.startsInPast.confirm'),
        cancelLabel: t('common.discard.cancel'),
      },
    save: store,
    onSaved({ meetingId, publish }) {
      toast(t(publish ? 'meetings.steps.publish.done' : 'common.saved'));
      if (editing) navigation.goBack();
      else navigation.replace('Meeting', { meetingId });
    },
  });

  function save(options: SaveOptions): Promise<void> {
    chosen.current = options;
    return form.submit();
  }

  return { form, save };
}
