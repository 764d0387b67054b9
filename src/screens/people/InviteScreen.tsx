import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { TextField } from '@components/inputs/TextField';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { invite } from '@domain/people/contracts';
import { MAX_PASTED_CHARACTERS } from '@domain/people/limits';
import { readPastedList } from '@domain/people/pastedList';
import { useAction } from '@hooks/useAction';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useMembership } from '@hooks/useSession';
import { FormPage } from '@screens/shared/FormPage';
import type { ScreenProps } from '@typings/routes';
import { firstFew, PastedListPreview } from './PastedListPreview';
import { RoleFields } from './RoleFields';

export function InviteScreen({
  navigation,
}: ScreenProps<'Invite'>): ReactElement {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { boardId } = useMembership();
  const send = useAction(invite);
  const form = useSchemaForm({
    schema: invite.input,
    defaults: { boardId, people: '', role: 'member', title: '' },
    async save(typed, { people }) {
      const { invited, alreadyOnBoard } = await send(typed);
      const sent = t('people.invite.sent', { count: invited });
      const addresses = firstFew(
        alreadyOnBoard.map(place => people[place].email),
      );
      toast(
        addresses
          ? t('people.invite.alreadyOnBoard', { sent, addresses })
          : sent,
      );
    },
    onSaved: () => navigation.popTo('Members', { show: 'invited' }),
  });
  const list = readPastedList(
    form.watch('people').slice(0, MAX_PASTED_CHARACTERS),
  );

  return (
    <FormPage
      title={t('people.invite.title')}
      form={form}
      saveLabel={t('people.invite.send', { count: list.people.length })}
    >
      <Card>
        <RoleFields control={form.control} />
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="people"
          kind="paragraph"
          label={t('people.invite.list')}
          hint={t('people.invite.listHint')}
          placeholder={t('people.invite.listExample')}
        />
      </Card>
      <PastedListPreview list={list} />
    </FormPage>
  );
}
