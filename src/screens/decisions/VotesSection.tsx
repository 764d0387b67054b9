import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { Tag, type TagProps } from '@components/common/Tag';
import type { Resolution, Vote } from '@domain/decisions/records';
import { useNameOf } from '@hooks/useDirectory';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import type { Live } from '@typings/live';
import { byName } from './byName';
import { choiceTag } from './standing';

const SHOWN_AT_FIRST = 15;

export type VotesSectionProps = { resolution: Resolution; votes: Live<Vote[]> };

export function VotesSection({
  resolution,
  votes,
}: VotesSectionProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const voters = byName(resolution.voterIds, useNameOf());
  const recusedIds = resolution.result?.recusedIds ?? resolution.recusedUserIds;

  function tagOf(userId: string, vote: Vote | undefined): TagProps {
    if (vote?.choice) return choiceTag(vote.choice);
    if (vote) return { label: t('decisions.votes.waiting'), tone: 'gold' };
    const recused = recusedIds.includes(userId);
    return {
      label: t(recused ? 'decisions.recused' : 'decisions.votes.none'),
      tone: 'grey',
    };
  }

  return (
    <Section
      title={t('decisions.votes.title')}
      action={
        voters.length > shown && {
          label: t('common.seeAll'),
          onPress: () => setShown(voters.length),
        }
      }
    >
      <Loaded compact live={votes}>
        {all => (
          <RowGroup>
            {voters.slice(0, shown).map(({ id, name }) => {
              const vote = all.find(({ userId }) => userId === id);
              return (
                <Row
                  key={id}
                  testID="vote"
                  compact
                  leading={<PersonAvatar userId={id} size={38} />}
                  title={name}
                  detail={vote?.recordedBy && t('decisions.votes.byHand')}
                  tag={<Tag {...tagOf(id, vote)} />}
                />
              );
            })}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
