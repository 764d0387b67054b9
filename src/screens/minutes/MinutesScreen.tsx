import CalendarDays from 'lucide-react-native/icons/calendar-days';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Send from 'lucide-react-native/icons/send';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Hero } from '@components/common/Hero';
import { Loaded } from '@components/common/Loaded';
import { Scroller } from '@components/common/Scroller';
import type { Meeting } from '@domain/meetings/records';
import type { Minutes } from '@domain/minutes/records';
import { formatInstant } from '@domain/time';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useMeeting } from '@hooks/useMeetings';
import { useMinutes, usePassages } from '@hooks/useMinutes';
import { useMinutesStep } from '@hooks/useMinutesStep';
import { useUnsavedTexts } from '@hooks/useMinutesText';
import { useIsAdmin } from '@hooks/useSession';
import { ThreadRow } from '@screens/discussion/ThreadRow';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { allLive, mapLive } from '@utils/live';
import { FiledPapersSection } from './FiledPapersSection';
import { PassageCard } from './PassageCard';
import { standingText } from './standingText';

type MinutesProps = { meeting: Meeting; minutes: Minutes };

function Passages({ meeting, minutes }: MinutesProps): ReactNode {
  return (
    <Loaded live={usePassages(meeting, minutes)}>
      {passages =>
        passages.map(passage => (
          <PassageCard key={passage.key} minutes={minutes} passage={passage} />
        ))
      }
    </Loaded>
  );
}

function NextStepButton({
  minutes,
}: Pick<MinutesProps, 'minutes'>): ReactElement {
  const { t } = useTranslation();
  const { busy, advance } = useMinutesStep(minutes);
  const isDraft = minutes.status === 'draft';
  return (
    <Button
      icon={isDraft ? Send : Stamp}
      label={t(isDraft ? 'minutes.circulate.action' : 'minutes.approve.action')}
      busy={busy}
      onPress={advance}
    />
  );
}

function MinutesPage({ meeting, minutes }: MinutesProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isAdmin = useIsAdmin();
  const unsaved = useUnsavedTexts(meeting.id);
  const { status } = minutes;
  const ended = meeting.status === 'completed';
  const editable = isAdmin && status !== 'approved';
  return (
    <Page
      title={t('minutes.title')}
      footer={editable && ended && <NextStepButton minutes={minutes} />}
    >
      <Scroller>
        <Hero
          status={t(`minutes.status.${status}`)}
          title={meeting.title}
          facts={[
            {
              icon: CalendarDays,
              text: formatInstant(
                meeting.startAt,
                'longDate',
                meeting.timeZone,
              ),
            },
            { icon: NotebookPen, text: standingText(minutes) },
          ]}
        />
        {editable && !ended && <Banner text={t('minutes.errors.notEnded')} />}
        {unsaved.map(({ meetingId, partKey, heading }) => (
          <Banner
            key={partKey}
            tone="gold"
            title={t('minutes.editor.unsaved', { heading })}
            text={t('minutes.editor.unsavedHint')}
            onPress={() =>
              navigate('MinutesText', { meetingId, partKey, heading })
            }
          />
        ))}
        {status === 'circulated' && (
          <ThreadRow subjectType="minutes" subjectId={meeting.id} />
        )}
        {(editable || status === 'circulated') && (
          <Passages meeting={meeting} minutes={minutes} />
        )}
        {status === 'approved' && <FiledPapersSection minutes={minutes} />}
      </Scroller>
    </Page>
  );
}

export function MinutesScreen({ route }: ScreenProps<'Minutes'>): ReactNode {
  const { t } = useTranslation();
  const { meetingId } = route.params;
  const both = mapLive(
    allLive({ meeting: useMeeting(meetingId), minutes: useMinutes(meetingId) }),
    ({ meeting, minutes }) => meeting && minutes && { meeting, minutes },
  );
  return (
    <PageWhenLoaded title={t('minutes.title')} live={both}>
      {loaded => <MinutesPage {...loaded} />}
    </PageWhenLoaded>
  );
}
