import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Network from 'lucide-react-native/icons/network';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Hero } from '@components/common/Hero';
import { Loaded } from '@components/common/Loaded';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Scroller } from '@components/common/Scroller';
import { Section } from '@components/common/Section';
import { Tag } from '@components/common/Tag';
import { deleteCommittee } from '@domain/people/contracts';
import { useAction, useTask } from '@hooks/useAction';
import { useCommittee } from '@hooks/useBoard';
import { useColleagues } from '@hooks/useDirectory';
import { useIsAdmin } from '@hooks/useSession';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { Page } from '@screens/shared/Page';
import type { ScreenProps } from '@typings/routes';
import { mapLive } from '@utils/live';

export function CommitteeScreen({
  navigation,
  route,
}: ScreenProps<'Committee'>): ReactElement {
  const { t } = useTranslation();
  const { committeeId } = route.params;
  const isAdmin = useIsAdmin();
  const committee = useCommittee(committeeId);
  const seated = mapLive(useColleagues(), all =>
    all.filter(({ committeeIds }) => committeeIds.includes(committeeId)),
  );
  const voters = seated.data?.filter(({ votes }) => votes).length;
  const remove = useAction(deleteCommittee);
  const { busy, run } = useTask();

  async function askToDelete(name: string): Promise<void> {
    const deleted = await run(() => remove({ committeeId }), {
      ask: {
        title: t('people.committees.deleteQuestion', { name }),
        message: t('people.committees.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
      done: t('people.committees.deleted'),
    });
    if (deleted && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page
      title={t('people.committees.one')}
      actions={[
        isAdmin &&
          committee.data && {
            icon: Pencil,
            label: t('people.committees.edit'),
            onPress: () =>
              navigation.navigate('CommitteeEditor', { committeeId }),
          },
      ]}
    >
      <Scroller>
        <Loaded live={committee}>
          {({ name, seats, chairUserId, quorum }) => (
            <>
              <Hero
                title={name}
                figures={[
                  { label: t('people.committees.seats'), value: seats.length },
                  {
                    label: t('people.committees.voters'),
                    value: voters ?? '…',
                  },
                  {
                    label: t('people.fields.quorum'),
                    value: quorum ?? t('people.fields.majority'),
                  },
                ]}
              />
              <Section title={t('people.committees.members')}>
                <Loaded
                  compact
                  live={seated}
                  empty={{
                    icon: Network,
                    title: t('people.committees.noMembers'),
                  }}
                >
                  {people => (
                    <RowGroup>
                      {people.map(card => (
                        <Row
                          key={card.id}
                          compact
                          leading={
                            <PersonAvatar
                              userId={card.userId}
                              card={card}
                              size={38}
                            />
                          }
                          title={card.fullName}
                          detail={card.title}
                          tag={
                            card.userId === chairUserId && (
                              <Tag
                                tone="gold"
                                label={t('people.committees.chair')}
                              />
                            )
                          }
                          onPress={() =>
                            navigation.push('Person', { userId: card.userId })
                          }
                        />
                      ))}
                    </RowGroup>
                  )}
                </Loaded>
              </Section>
              {isAdmin && (
                <Button
                  variant="redOutlined"
                  icon={Trash}
                  label={t('people.committees.delete')}
                  busy={busy}
                  onPress={() => askToDelete(name)}
                />
              )}
            </>
          )}
        </Loaded>
      </Scroller>
    </Page>
  );
}
