import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { Scroller } from '@components/common/Scroller';
import { Section } from '@components/common/Section';
import { Text } from '@components/common/Text';
import { canOpen } from '@domain/access';
import type { Resolution } from '@domain/decisions/records';
import { isDecided } from '@domain/decisions/voting';
import { numberText, ruleText } from '@domain/decisions/wording';
import { useBallot } from '@hooks/useBallot';
import { useResolution } from '@hooks/useResolutions';
import { useMembership } from '@hooks/useSession';
import { ThreadRow } from '@screens/discussion/ThreadRow';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { AttachedPapersSection } from './AttachedPapersSection';
import { DeclarationsSection } from './DeclarationsSection';
import { DraftControls } from './DraftControls';
import { MyVoteBar } from './MyVoteBar';
import { OpenVoteControls } from './OpenVoteControls';
import { OutcomeCard } from './OutcomeCard';
import { ResolutionHero } from './ResolutionHero';
import { VotesSection } from './VotesSection';
import { WithdrawnBanner } from './WithdrawnBanner';

function ResolutionPage({
  resolution,
}: {
  resolution: Resolution;
}): ReactElement {
  const { t } = useTranslation();
  const me = useMembership();
  const { open, votes, count, bar, myVote } = useBallot(resolution);
  const { id, status, number, agendaItemId } = resolution;

  return (
    <Page
      title={number ? numberText(number) : t('decisions.resolution')}
      footer={
        open &&
        votes.data &&
        bar !== 'notVoter' && (
          <MyVoteBar resolutionId={id} vote={myVote} bar={bar} />
        )
      }
    >
      <Scroller>
        <ResolutionHero resolution={resolution} tally={count?.tally} />
        {status === 'draft' && <DraftControls draft={resolution} />}
        {open && count && me.role === 'admin' && (
          <OpenVoteControls
            resolution={resolution}
            count={count}
            awaited={votes.data?.filter(vote => !vote.choice).length ?? 0}
          />
        )}
        {isDecided(resolution) && <OutcomeCard decision={resolution} />}
        {status === 'withdrawn' && <WithdrawnBanner resolutionId={id} />}
        <Section title={t('decisions.editor.text')}>
          <Card stripe="navy">
            <Text selectable>{resolution.text}</Text>
            <Text variant="detail" color="secondary">
              {ruleText(resolution)}
            </Text>
          </Card>
        </Section>
        <AttachedPapersSection resolution={resolution} />
        {canOpen(me, resolution) && status !== 'draft' && (
          <>
            <ThreadRow subjectType="resolution" subjectId={id} />
            <VotesSection resolution={resolution} votes={votes} />
          </>
        )}
        <DeclarationsSection
          subjectType={agendaItemId ? 'agendaItem' : 'resolution'}
          subjectId={agendaItemId ?? id}
          meetingId={resolution.meetingId}
        />
      </Scroller>
    </Page>
  );
}

export function ResolutionScreen({
  route,
}: ScreenProps<'Resolution'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('decisions.resolution')}
      live={useResolution(route.params.resolutionId)}
    >
      {resolution => <ResolutionPage resolution={resolution} />}
    </PageWhenLoaded>
  );
}
