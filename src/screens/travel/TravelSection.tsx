import CircleCheck from 'lucide-react-native/icons/circle-check';
import Luggage from 'lucide-react-native/icons/luggage';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { RowCard } from '@components/common/RowCard';
import { Section } from '@components/common/Section';
import type { Meeting } from '@domain/meetings/records';
import { NO_TRAVEL_NEEDED } from '@domain/travel/form';
import { planGaps } from '@domain/travel/gaps';
import type { TravelPlan } from '@domain/travel/records';
import { useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useMembership } from '@hooks/useSession';
import { useMyTravelPlan, useTravelChanges } from '@hooks/useTravel';
import { allLive } from '@utils/live';
import { GapTags } from './GapTags';
import { MODE_ICONS, planLines } from './planText';

export type TravelSectionProps = { meeting: Meeting };

function MyPlanCard({
  meeting,
  plan,
}: TravelSectionProps & { plan: TravelPlan | null }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const open = (): void => navigate('Travel', { meetingId: meeting.id });
  if (!plan)
    return (
      <RowCard
        icon={Plane}
        tone="gold"
        title={t('travel.add')}
        detail={t('travel.private')}
        onPress={open}
      />
    );
  const { transport, arrival, departure, hotel } = planLines(
    plan,
    meeting.timeZone,
  );
  if (plan.notNeeded)
    return (
      <RowCard
        icon={CircleCheck}
        tone="green"
        title={transport}
        detail={t('travel.notNeededHint')}
        onPress={open}
      />
    );
  return (
    <RowCard
      icon={MODE_ICONS[plan.mode]}
      title={transport}
      detail={[arrival, departure, hotel]}
      onPress={open}
    >
      <GapTags gaps={planGaps(meeting, plan)} />
    </RowCard>
  );
}

export function TravelSection({ meeting }: TravelSectionProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { userId, role } = useMembership();
  const plan = useMyTravelPlan(meeting.id);
  const { save } = useTravelChanges(meeting.id);
  const { run } = useTask();
  const ahead =
    meeting.status === 'scheduled' || meeting.status === 'in_progress';
  const travels =
    meeting.attendeeIds.includes(userId) && (ahead || Boolean(plan.data));
  if (meeting.publishedAt === null || (!travels && role !== 'admin'))
    return null;

  return (
    <Section
      title={t(travels ? 'travel.mine' : 'travel.section')}
      action={
        travels &&
        plan.data === null && {
          label: t('travel.needNone'),
          onPress: () => run(() => save(NO_TRAVEL_NEEDED)),
        }
      }
    >
      {travels && (
        <Loaded compact live={allLive({ plan })}>
          {loaded => <MyPlanCard meeting={meeting} plan={loaded.plan} />}
        </Loaded>
      )}
      {role === 'admin' && (
        <RowCard
          icon={Luggage}
          title={t('travel.roster.title')}
          detail={t('travel.roster.hint')}
          onPress={() => navigate('TravelRoster', { meetingId: meeting.id })}
        />
      )}
    </Section>
  );
}
