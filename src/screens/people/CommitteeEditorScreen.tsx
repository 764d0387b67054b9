import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { PickerField } from '@components/inputs/PickerField';
import { TextField } from '@components/inputs/TextField';
import { saveCommittee } from '@domain/people/contracts';
import type { Committee } from '@domain/people/records';
import { useAction } from '@hooks/useAction';
import { useCommittee } from '@hooks/useBoard';
import { useCloseWhenSaved } from '@hooks/useCloseWhenSaved';
import { useColleagues, type Colleague } from '@hooks/useDirectory';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useMembership } from '@hooks/useSession';
import { FormPage } from '@screens/shared/FormPage';
import { personOption } from '@screens/shared/options';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { allLive } from '@utils/live';
import { QuorumField } from './QuorumField';

type CommitteeFormProps = {
  title: string;
  committee: Committee | null;
  colleagues: Colleague[];
};

function CommitteeForm({
  title,
  committee,
  colleagues,
}: CommitteeFormProps): ReactElement {
  const { t } = useTranslation();
  const { boardId } = useMembership();
  const form = useSchemaForm({
    schema: saveCommittee.input,
    shared: true,
    defaults: {
      boardId,
      committeeId: committee?.id ?? null,
      name: committee?.name ?? '',
      userIds: committee?.seats.map(seat => seat.userId) ?? [],
      chairUserId: committee?.chairUserId ?? null,
      quorum: String(committee?.quorum ?? ''),
    },
    save: useAction(saveCommittee),
    onSaved: useCloseWhenSaved(),
  });
  const { control, setValue } = form;
  const [userIds, chairUserId] = form.watch(['userIds', 'chairUserId']);
  const chairLostSeat = chairUserId !== null && !userIds.includes(chairUserId);
  useEffect(() => {
    if (chairLostSeat) setValue('chairUserId', null);
  }, [chairLostSeat, setValue]);

  const people = colleagues.map(personOption);
  const chairs = [
    { value: null, label: t('people.committees.noChair') },
    ...people.filter(({ value }) => userIds.includes(value)),
  ];

  return (
    <FormPage title={title} form={form}>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('people.committees.name')}
        />
        <PickerField
          control={control}
          name="userIds"
          multiple
          label={t('people.committees.members')}
          hint={t('people.committees.membersHint')}
          options={people}
        />
        <PickerField
          control={control}
          name="chairUserId"
          label={t('people.committees.chair')}
          options={chairs}
        />
        <QuorumField control={control} name="quorum" />
      </Card>
    </FormPage>
  );
}

export function CommitteeEditorScreen({
  route,
}: ScreenProps<'CommitteeEditor'>): ReactElement {
  const { t } = useTranslation();
  const { committeeId } = route.params;
  const title = t(
    committeeId ? 'people.committees.edit' : 'people.committees.create',
  );
  const live = allLive({
    committee: useCommittee(committeeId),
    colleagues: useColleagues(),
  });
  return (
    <PageWhenLoaded title={title} live={live}>
      {loaded => <CommitteeForm title={title} {...loaded} />}
    </PageWhenLoaded>
  );
}
