import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { ChipsField } from '@components/inputs/ChipsField';
import { TextField } from '@components/inputs/TextField';
import { postAnnouncement } from '@domain/discussion/contracts';
import { useAction } from '@hooks/useAction';
import { useCommittees } from '@hooks/useBoard';
import { useCloseWhenSaved } from '@hooks/useCloseWhenSaved';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useMembership } from '@hooks/useSession';
import { FormPage } from '@screens/shared/FormPage';
import { committeeOption } from '@screens/shared/options';

export function AnnouncementEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { boardId } = useMembership();
  const committees = useCommittees().data ?? [];
  const form = useSchemaForm({
    schema: postAnnouncement.input,
    defaults: { boardId, committeeId: '', title: '', text: '' },
    save: useAction(postAnnouncement),
    onSaved: useCloseWhenSaved(t('discussion.announcements.posted')),
  });
  const audiences = [
    { value: '', label: t('common.wholeBoard') },
    ...committees.map(committeeOption),
  ];
  return (
    <FormPage
      title={t('discussion.announcements.add')}
      form={form}
      saveLabel={t('discussion.announcements.post')}
    >
      <Card>
        <ChipsField
          control={form.control}
          name="committeeId"
          label={t('discussion.announcements.to')}
          hint={t('discussion.announcements.toHint')}
          options={audiences}
        />
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="title"
          label={t('discussion.announcements.subject')}
        />
        <TextField
          control={form.control}
          name="text"
          kind="paragraph"
          label={t('discussion.announcements.message')}
        />
      </Card>
    </FormPage>
  );
}
