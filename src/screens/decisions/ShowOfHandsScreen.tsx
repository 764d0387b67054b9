import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { LiveList } from '@components/common/LiveList';
import { Tag } from '@components/common/Tag';
import { Segments } from '@components/inputs/Segments';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { recordHands } from '@domain/decisions/contracts';
import type { Choice, Resolution } from '@domain/decisions/records';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNameOf } from '@hooks/useDirectory';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { useResolution } from '@hooks/useResolutions';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useVotes } from '@hooks/useVotes';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import { SaveBar } from '@screens/shared/SaveBar';
import type { ScreenProps } from '@typings/routes';
import { mapLive } from '@utils/live';
import { byName } from './byName';
import { PersonCard } from './PersonCard';
import { choiceOptions, choiceTag } from './standing';

function HandsPage({ resolution }: { resolution: Resolution }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const nameOf = useNameOf();
  const votes = useVotes(resolution);
  const form = useSchemaForm({
    schema: recordHands.input,
    defaults: { resolutionId: resolution.id, hands: {} },
    save: useAction(recordHands),
    onSaved({ keptUserIds }) {
      toast(t('decisions.hands.saved', { count: keptUserIds.length }));
      navigation.goBack();
    },
  });
  useLeaveGuard(form.unsaved);
  const { field } = useController({ control: form.control, name: 'hands' });
  const raise = (ids: string[], choice: Choice | null): void =>
    field.onChange({
      ...field.value,
      ...Object.fromEntries(ids.map(id => [id, choice])),
    });

  const stored = new Map(votes.data?.map(vote => [vote.userId, vote]));
  const voterIds = [...stored.keys()];
  const choiceOf = (id: string): Choice | null =>
    id in field.value ? field.value[id] : (stored.get(id)?.choice ?? null);
  const unmarked = voterIds.filter(id => !choiceOf(id));

  return (
    <Page
      title={t('decisions.hands.title')}
      subtitle={resolution.title}
      footer={<SaveBar form={form} saveLabel={t('decisions.hands.save')} />}
    >
      <LiveList
        live={mapLive(votes, () => byName(voterIds, nameOf))}
        empty={{
          icon: Hand,
          title: t('decisions.hands.empty'),
          hint: t('decisions.errors.handNotInRoom'),
        }}
        header={
          <Banner text={t('decisions.hands.note')}>
            <Button
              compact
              variant="outlined"
              label={t('decisions.hands.restFor')}
              disabled={unmarked.length === 0}
              onPress={() => raise(unmarked, 'for')}
            />
          </Banner>
        }
        renderItem={person => {
          const vote = stored.get(person.id);
          const raised = choiceOf(person.id);
          return vote?.choice && !vote.recordedBy ? (
            <PersonCard
              person={person}
              detail={t('decisions.hands.ownVote')}
              tag={<Tag {...choiceTag(vote.choice)} />}
            />
          ) : (
            <PersonCard person={person}>
              <Segments
                label={person.name}
                options={choiceOptions()}
                value={raised}
                onChange={choice =>
                  raise([person.id], choice === raised ? null : choice)
                }
              />
            </PersonCard>
          );
        }}
      />
    </Page>
  );
}

export function ShowOfHandsScreen({
  route,
}: ScreenProps<'ShowOfHands'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('decisions.hands.title')}
      live={useResolution(route.params.resolutionId)}
    >
      {resolution => <HandsPage resolution={resolution} />}
    </PageWhenLoaded>
  );
}
