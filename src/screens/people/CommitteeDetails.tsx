import Network from 'lucide-react-native/icons/network';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@components/common/Hero';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { StateMessage } from '@components/common/StateMessage';
import { electorateOf } from '@domain/decisions/quorum';
import type { Board, Committee } from '@domain/people/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import type { Colleague } from '@hooks/useDirectory';
import { PersonAvatar } from '@screens/account/PersonAvatar';

function Seats({
  title,
  people,
}: {
  title: string;
  people: Colleague[];
}): ReactElement | null {
  const navigation = useAppNavigation();
  if (people.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {people.map(card => (
          <Row
            key={card.id}
            compact
            leading={
              <PersonAvatar userId={card.userId} card={card} size={38} />
            }
            title={card.fullName}
            detail={card.title}
            onPress={() => navigation.push('Person', { userId: card.userId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export type CommitteeDetailsProps = {
  board: Board;
  committee: Committee;
  colleagues: Colleague[];
};

export function CommitteeDetails({
  board,
  committee,
  colleagues,
}: CommitteeDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, chairUserId } = committee;
  const seated = colleagues.filter(({ committeeIds }) =>
    committeeIds.includes(id),
  );
  const { voterIds, quorum } = electorateOf(seated, board, committee);
  return (
    <>
      <Hero
        title={name}
        subtitle={board.name}
        figures={[
          { label: t('people.committees.seats'), value: seated.length },
          { label: t('people.committees.voters'), value: voterIds.length },
          { label: t('people.fields.quorum'), value: quorum },
        ]}
      />
      <Seats
        title={t('people.committees.chair')}
        people={seated.filter(({ userId }) => userId === chairUserId)}
      />
      <Seats
        title={t('people.committees.members')}
        people={seated.filter(({ userId }) => userId !== chairUserId)}
      />
      {seated.length === 0 && (
        <StateMessage
          compact
          icon={Network}
          title={t('people.committees.noMembers')}
        />
      )}
    </>
  );
}
