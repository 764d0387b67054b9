import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { DateTimeField } from '@components/inputs/DateTimeField';
import { PickerField } from '@components/inputs/PickerField';
import { TextField } from '@components/inputs/TextField';
import {
  actionItemFields,
  createActionItem,
  editActionItem,
} from '@domain/actionItems/contracts';
import { DUE_SOON_DAYS } from '@domain/actionItems/due';
import type { ActionItem } from '@domain/actionItems/records';
import { addDays } from '@domain/time';
import { useAction } from '@hooks/useAction';
import { useActionItem, useBoardToday } from '@hooks/useActionItems';
import {
  useActionItemSource,
  useSourceChoices,
} from '@hooks/useActionItemSource';
import { useCloseWhenSaved } from '@hooks/useCloseWhenSaved';
import { useColleagues } from '@hooks/useDirectory';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useMembership } from '@hooks/useSession';
import { FormPage } from '@screens/shared/FormPage';
import { meetingOption, personOption } from '@screens/shared/options';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';

type EditorProps = {
  from: Pick<ActionItem, 'meetingId' | 'agendaItemId'>;
  item?: ActionItem;
};

function Editor({ from, item }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { boardId } = useMembership();
  const create = useAction(createActionItem);
  const edit = useAction(editActionItem);
  const today = useBoardToday();
  const colleagues = useColleagues().data ?? [];
  const source = useActionItemSource(from);
  const meetings = useSourceChoices(source.meeting);

  const form = useSchemaForm({
    schema: actionItemFields.omit({ agendaItemId: true }),
    shared: item !== undefined,
    defaults: {
      title: item?.title ?? '',
      details: item?.details ?? '',
      ownerUserId: item?.ownerUserId ?? '',
      dueDate: item?.dueDate ?? addDays(today, DUE_SOON_DAYS),
      meetingId: from.meetingId ?? '',
    },
    async save(values) {
      const fields = {
        ...values,
        agendaItemId:
          values.meetingId === from.meetingId ? from.agendaItemId : null,
      };
      await (item
        ? edit({ actionItemId: item.id, item: fields })
        : create({ boardId, item: fields }));
    },
    onSaved: useCloseWhenSaved(
      t(item ? 'common.saved' : 'actionItems.assigned'),
    ),
  });
  const { control } = form;
  const meetingId = useWatch({ control, name: 'meetingId' });
  const agendaItem = meetingId === from.meetingId && source.agendaItem;

  return (
    <FormPage
      form={form}
      title={t(item ? 'actionItems.edit' : 'actionItems.add')}
      saveLabel={item ? undefined : t('actionItems.assign')}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('actionItems.fields.title')}
          placeholder={t('actionItems.fields.titleExample')}
        />
        <TextField
          control={control}
          name="details"
          kind="paragraph"
          label={t('actionItems.fields.details')}
        />
      </Card>
      <Card>
        <PickerField
          control={control}
          name="ownerUserId"
          label={t('actionItems.fields.owner')}
          hint={meetingId ? t('actionItems.fields.ownerSees') : undefined}
          options={colleagues.map(personOption)}
        />
        <DateTimeField
          control={control}
          name="dueDate"
          dateOnly
          label={t('actionItems.fields.dueDate')}
        />
        <PickerField
          control={control}
          name="meetingId"
          label={t('actionItems.fields.meeting')}
          hint={
            agendaItem
              ? t('actionItems.fields.underItem', { title: agendaItem.title })
              : undefined
          }
          options={[
            { value: '', label: t('common.none') },
            ...meetings.map(meetingOption),
          ]}
        />
      </Card>
    </FormPage>
  );
}

function StoredItemEditor({
  actionItemId,
}: {
  actionItemId: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('actionItems.edit')}
      live={useActionItem(actionItemId)}
    >
      {item => <Editor from={item} item={item} />}
    </PageWhenLoaded>
  );
}

export function ActionItemEditorScreen({
  route,
}: ScreenProps<'ActionItemEditor'>): ReactElement {
  const { actionItemId, meetingId = null, agendaItemId = null } = route.params;
  return actionItemId ? (
    <StoredItemEditor actionItemId={actionItemId} />
  ) : (
    <Editor from={{ meetingId, agendaItemId }} />
  );
}
