import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { Card } from '@components/common/Card';
import { PickerField } from '@components/inputs/PickerField';
import { TextField } from '@components/inputs/TextField';
import {
  addAgendaItem,
  agendaItemDetails,
  editAgendaItem,
} from '@domain/meetings/contracts';
import type { AgendaItem, Meeting } from '@domain/meetings/records';
import { useAction } from '@hooks/useAction';
import { useCloseWhenSaved } from '@hooks/useCloseWhenSaved';
import { useColleagues } from '@hooks/useDirectory';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { FormPage } from '@screens/shared/FormPage';
import { personOption } from '@screens/shared/options';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { LinkedPapersField } from './LinkedPapersField';
import { useMeetingWithAgenda } from './useMeetingWithAgenda';
import { usePresenterWarning } from './usePresenter';

const USUAL_MINUTES = 15;

function ItemForm({
  meeting,
  item,
}: {
  meeting: Meeting;
  item?: AgendaItem;
}): ReactElement {
  const { t } = useTranslation();
  const add = useAction(addAgendaItem);
  const edit = useAction(editAgendaItem);
  const { data: people = [] } = useColleagues();
  const form = useSchemaForm({
    schema: agendaItemDetails,
    shared: true,
    defaults: {
      title: item?.title ?? '',
      presenterUserId: item?.presenterUserId ?? null,
      minutes: String(item?.minutes ?? USUAL_MINUTES),
      documentIds: item?.documentIds ?? [],
    },
    async save(values) {
      const input = { ...values, meetingId: meeting.id };
      await (item ? edit({ ...input, agendaItemId: item.id }) : add(input));
    },
    onSaved: useCloseWhenSaved(),
  });
  const { control } = form;
  const [presenterUserId = null, documentIds = []] = useWatch({
    control,
    name: ['presenterUserId', 'documentIds'],
  });
  const warning = usePresenterWarning(meeting, {
    presenterUserId,
    documentIds,
  });

  return (
    <FormPage
      title={t(item ? 'meetings.item.edit' : 'meetings.item.new')}
      subtitle={meeting.title}
      form={form}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('meetings.editor.title')}
          autoFocus={!item}
        />
        <PickerField
          control={control}
          name="presenterUserId"
          label={t('meetings.item.presenter')}
          options={[
            { value: null, label: t('common.none') },
            ...people.map(personOption),
          ]}
        />
        <TextField
          control={control}
          name="minutes"
          kind="number"
          label={t('meetings.item.minutes')}
        />
      </Card>
      <Card>
        <LinkedPapersField
          control={control}
          name="documentIds"
          label={t('meetings.item.papers')}
          hint={t('meetings.item.papersHint')}
          meetingId={meeting.id}
        />
      </Card>
      {warning ? <Banner tone="gold" text={warning} /> : null}
    </FormPage>
  );
}

export function AgendaItemEditorScreen({
  route,
}: ScreenProps<'AgendaItemEditor'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('meetings.item.title')}
      live={useMeetingWithAgenda(route.params)}
    >
      {({ meeting, item }) => <ItemForm meeting={meeting} item={item} />}
    </PageWhenLoaded>
  );
}
