import Building2 from 'lucide-react-native/icons/building-2';
import Handshake from 'lucide-react-native/icons/handshake';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@components/buttons/AddButton';
import { Band } from '@components/common/Band';
import { Banner } from '@components/common/Banner';
import { LiveList } from '@components/common/LiveList';
import { RowCard } from '@components/common/RowCard';
import { SearchBox } from '@components/inputs/SearchBox';
import { Segments } from '@components/inputs/Segments';
import type { Interest } from '@domain/decisions/records';
import { periodText } from '@domain/decisions/wording';
import { matchesSearch } from '@domain/fold';
import { useNameOf } from '@hooks/useDirectory';
import { useInterests } from '@hooks/useInterests';
import { useMembership } from '@hooks/useSession';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { BoardPage } from '@screens/shared/BoardPage';
import { mapLive } from '@utils/live';
import { InterestSheet } from './InterestSheet';

export function InterestsScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMembership();
  const nameOf = useNameOf();
  const [everyone, setEveryone] = useState(false);
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState<{ interest?: Interest } | null>(null);
  const sought = everyone ? typed : '';
  const wordsOf = ({ userId, organisation, nature }: Interest): string =>
    `${nameOf(userId)} ${organisation} ${nature}`;
  const interests = mapLive(useInterests(everyone ? null : me.userId), all =>
    all
      .map(interest => ({ ...interest, words: wordsOf(interest) }))
      .filter(({ words }) => matchesSearch(words, sought))
      .sort((a, b) => a.words.localeCompare(b.words)),
  );

  return (
    <BoardPage title={t('decisions.interests.title')}>
      {me.role === 'admin' && (
        <Band>
          <Segments
            label={t('decisions.interests.whose')}
            value={everyone}
            onChange={setEveryone}
            options={[
              { value: false, label: t('decisions.interests.mine') },
              { value: true, label: t('decisions.interests.everyone') },
            ]}
          />
          {everyone && (
            <SearchBox
              label={t('decisions.interests.search')}
              value={typed}
              onChange={setTyped}
            />
          )}
        </Band>
      )}
      <LiveList
        live={interests}
        header={!everyone && <Banner text={t('decisions.interests.note')} />}
        empty={
          sought
            ? { icon: SearchX, title: t('common.noMatches') }
            : {
                icon: Handshake,
                title: t('decisions.interests.empty'),
                hint: t('decisions.interests.emptyHint'),
              }
        }
        renderItem={interest => (
          <RowCard
            icon={Building2}
            leading={
              everyone ? <PersonAvatar userId={interest.userId} /> : undefined
            }
            title={interest.organisation}
            detail={[
              everyone && nameOf(interest.userId),
              interest.nature,
              periodText(interest),
            ]}
            onPress={
              interest.userId === me.userId
                ? () => setEditing({ interest })
                : undefined
            }
          />
        )}
      />
      {!everyone && (
        <AddButton
          label={t('decisions.interests.add')}
          onPress={() => setEditing({})}
        />
      )}
      {editing && (
        <InterestSheet {...editing} onClose={() => setEditing(null)} />
      )}
    </BoardPage>
  );
}
