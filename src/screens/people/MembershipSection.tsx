import DoorOpen from 'lucide-react-native/icons/door-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { endMemberSignIns, removeMember } from '@domain/people/contracts';
import { useAction, useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import type { Colleague } from '@hooks/useDirectory';
import { useLeaveBoard } from '@hooks/useMembers';
import { useIsAdmin, useUserId } from '@hooks/useSession';
import { MemberSheet } from './MemberSheet';

export type MembershipSectionProps = { person: Colleague };

/** What an administrator can do about a person, and what anyone can do about themselves. */
export function MembershipSection({
  person,
}: MembershipSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { boardId, userId, fullName: name } = person;
  const isAdmin = useIsAdmin();
  const isSelf = useUserId() === userId;
  const [editing, setEditing] = useState(false);
  const { run } = useTask();
  const leave = useLeaveBoard();
  const steps = {
    endSignIns: useAction(endMemberSignIns),
    remove: useAction(removeMember),
  };
  if (!isAdmin && !isSelf) return null;

  const take = (step: keyof typeof steps): Promise<boolean> =>
    run(() => steps[step]({ boardId, userId }), {
      ask: {
        title: t(`people.${step}.question`, { name }),
        message: t(`people.${step}.message`),
        confirmLabel: t(`people.${step}.confirm`),
        destructive: true,
      },
      done: t(`people.${step}.done`, { name }),
    });

  async function remove(): Promise<void> {
    if ((await take('remove')) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Section title={t('people.person.membership')}>
      <RowGroup>
        {isAdmin && (
          <Row
            compact
            icon={UserPen}
            title={t('people.person.edit')}
            onPress={() => setEditing(true)}
          />
        )}
        {!isSelf && (
          <Row
            compact
            icon={Smartphone}
            title={t('people.endSignIns.action')}
            detail={t('people.endSignIns.hint')}
            onPress={() => take('endSignIns')}
          />
        )}
        {isSelf ? (
          <Row
            compact
            icon={DoorOpen}
            tone="red"
            title={t('people.leave.action')}
            onPress={leave}
          />
        ) : (
          <Row
            compact
            icon={UserMinus}
            tone="red"
            title={t('people.remove.action')}
            onPress={remove}
          />
        )}
      </RowGroup>
      {editing && (
        <MemberSheet person={person} onClose={() => setEditing(false)} />
      )}
    </Section>
  );
}
