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

export function AnnouncementEditorScreen(): ReactElement {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'discussion.announcements',
  });
  const { boardId } = useMembership();
  const committees = useCommittees().data ?? [];
  const form = useSchemaForm({
    schema: postAnnouncement.input,
    defaults: { boardId, committeeId: '', title: '', text: '' },
    save: useAction(postAnnouncement),
    onSaved: useCloseWhenSaved(t('posted')),
  });
  const audiences = [
    { value: '', label: t('wholeBoard') },
    ...committees.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <FormPage title={t('add')} form={form} saveLabel={t('post')}>
      <Card>
        <ChipsField
          control={form.control}
          name="committeeId"
          label={t('to')}
          hint={t('toHint')}
          options={audiences}
        />
      </Card>
      <Card>
        <TextField control={form.control} name="title" label={t('subject')} />
        <TextField
          control={form.control}
          name="text"
          kind="paragraph"
          label={t('message')}
        />
      </Card>
    </FormPage>
  );
}
