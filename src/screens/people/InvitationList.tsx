import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveList } from '@components/common/LiveList';
import { RowCard } from '@components/common/RowCard';
import { Tag } from '@components/common/Tag';
import { matchesSearch } from '@domain/fold';
import type { Invitation } from '@domain/people/records';
import { formatInstant } from '@domain/time';
import { useInvitations } from '@hooks/useMembers';
import { useNow } from '@hooks/useNow';
import { mapLive } from '@utils/live';
import { InvitationMenu } from './InvitationMenu';

export type InvitationListProps = { search: string };

export function InvitationList({ search }: InvitationListProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [chosen, setChosen] = useState<Invitation | null>(null);
  const found = mapLive(useInvitations(), all =>
    all.filter(({ fullName, email }) =>
      matchesSearch(`${fullName ?? ''} ${email}`, search),
    ),
  );

  function renderInvitation(invitation: Invitation): ReactElement {
    const { fullName, email, role, sentAt, expiresAt } = invitation;
    const sent = t('people.invitations.sent', {
      role: t(`common.roles.${role}`),
      date: formatInstant(sentAt, 'date'),
    });
    return (
      <RowCard
        icon={Mail}
        tone="gold"
        title={fullName ?? email}
        detail={[fullName && email, sent]}
        tag={
          expiresAt <= now && (
            <Tag tone="red" label={t('people.invitations.expired')} />
          )
        }
        onPress={() => setChosen(invitation)}
      />
    );
  }

  return (
    <>
      <LiveList
        live={found}
        empty={{
          icon: Mail,
          title: t(search ? 'common.noMatches' : 'people.invitations.empty'),
          hint: t('people.invitations.emptyHint'),
        }}
        renderItem={renderInvitation}
      />
      {chosen && (
        <InvitationMenu invitation={chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
}
