import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '@components/inputs/SwitchField';
import { updateMember } from '@domain/people/contracts';
import { votesAs } from '@domain/people/voting';
import { useAction } from '@hooks/useAction';
import type { Colleague } from '@hooks/useDirectory';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { FormSheet } from '@screens/shared/FormSheet';
import { RoleFields } from './RoleFields';

export type MemberSheetProps = { person: Colleague; onClose(): void };

export function MemberSheet({
  person,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { boardId, userId, role, title, votes } = person;
  const form = useSchemaForm({
    schema: updateMember.input,
    shared: true,
    defaults: { boardId, userId, role, title, votes },
    save: useAction(updateMember),
    onSaved: onClose,
  });
  const { control, setValue } = form;
  const chosenRole = form.watch('role');
  useEffect(
    () => setValue('votes', chosenRole === role ? votes : votesAs(chosenRole)),
    [chosenRole, role, votes, setValue],
  );

  return (
    <FormSheet title={person.fullName} form={form} onClose={onClose}>
      <RoleFields control={control} />
      {votesAs(chosenRole, true) && (
        <SwitchField
          control={control}
          name="votes"
          label={t('people.person.votes')}
          hint={t('people.person.votesHint')}
        />
      )}
    </FormSheet>
  );
}
