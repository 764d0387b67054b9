import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@components/modals/MenuSheet';
import { resendInvitation, revokeInvitation } from '@domain/people/contracts';
import type { Invitation } from '@domain/people/records';
import { useAction, useTask } from '@hooks/useAction';

export type InvitationMenuProps = { invitation: Invitation; onClose(): void };

export function InvitationMenu({
  invitation: { id: invitationId, email },
  onClose,
}: InvitationMenuProps): ReactElement {
  const { t } = useTranslation();
  const { run } = useTask();
  const resend = useAction(resendInvitation);
  const revoke = useAction(revokeInvitation);
  const ask = {
    title: t('people.invitations.revokeQuestion'),
    message: t('people.invitations.revokeMessage', { email }),
    confirmLabel: t('people.invitations.revokeAction'),
    destructive: true,
  };
  return (
    <MenuSheet
      title={email}
      onClose={onClose}
      items={[
        {
          icon: Send,
          label: t('people.invitations.resend'),
          onPress: () =>
            run(() => resend({ invitationId }), {
              done: t('people.invitations.resent'),
            }),
        },
        {
          icon: MailX,
          label: t('people.invitations.revoke'),
          destructive: true,
          onPress: () =>
            run(() => revoke({ invitationId }), {
              ask,
              done: t('people.invitations.revoked'),
            }),
        },
      ]}
    />
  );
}
