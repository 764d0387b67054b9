import Network from 'lucide-react-native/icons/network';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '@components/common/Hero';
import { Loaded } from '@components/common/Loaded';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Scroller } from '@components/common/Scroller';
import { Section } from '@components/common/Section';
import { useCommittees } from '@hooks/useBoard';
import { useColleague } from '@hooks/useDirectory';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { BoardPage } from '@screens/shared/BoardPage';
import type { ScreenProps } from '@typings/routes';
import { mapLive } from '@utils/live';
import { ContactSection } from './ContactSection';
import { MembershipSection } from './MembershipSection';

export function PersonScreen({
  navigation,
  route,
}: ScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const colleague = useColleague(userId);
  const committees = mapLive(useCommittees(), all =>
    all.filter(({ seats }) => seats.some(seat => seat.userId === userId)),
  );

  return (
    <BoardPage title={t('people.directory.title')}>
      <Scroller>
        <Loaded live={colleague}>
          {person => (
            <>
              <Hero
                status={t(`common.roles.${person.role}`)}
                leading={
                  <PersonAvatar
                    userId={userId}
                    card={person}
                    size={72}
                    ringed
                  />
                }
                title={person.fullName}
                subtitle={person.title}
                facts={[
                  {
                    icon: Vote,
                    text: t(
                      person.votes
                        ? 'people.person.votes'
                        : 'people.person.noVote',
                    ),
                  },
                ]}
              />
              <ContactSection person={person} />
              <Section title={t('people.committees.title')}>
                <Loaded
                  compact
                  live={committees}
                  empty={{
                    icon: Network,
                    title: t('people.person.noSeats'),
                  }}
                >
                  {held => (
                    <RowGroup>
                      {held.map(({ id, name, chairUserId }) => (
                        <Row
                          key={id}
                          compact
                          icon={Network}
                          title={name}
                          detail={t(
                            chairUserId === userId
                              ? 'people.committees.chair'
                              : 'common.roles.member',
                          )}
                          onPress={() =>
                            navigation.push('Committee', { committeeId: id })
                          }
                        />
                      ))}
                    </RowGroup>
                  )}
                </Loaded>
              </Section>
              <MembershipSection person={person} />
            </>
          )}
        </Loaded>
      </Scroller>
    </BoardPage>
  );
}
