import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Card } from '@components/common/Card';
import { Section } from '@components/common/Section';
import { ChipsField } from '@components/inputs/ChipsField';
import { DateTimeField } from '@components/inputs/DateTimeField';
import type { FieldProps } from '@components/inputs/FieldFrame';
import { TextField } from '@components/inputs/TextField';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { formatMeetingTime } from '@domain/meetings/meetingTime';
import type { Meeting } from '@domain/meetings/records';
import { placeOf } from '@domain/time';
import {
  NO_TRAVEL_NEEDED,
  travelForm,
  travelValuesOf,
  type TravelValues,
} from '@domain/travel/form';
import { TRAVEL_MODES, type TravelPlan } from '@domain/travel/records';
import { useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useMeeting } from '@hooks/useMeetings';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useMyTravelPlan, useTravelChanges } from '@hooks/useTravel';
import { FormPage } from '@screens/shared/FormPage';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { allLive, mapLive } from '@utils/live';
import { MODE_ICONS } from './planText';

function TravelEditor({
  meeting,
  plan,
}: {
  meeting: Meeting;
  plan: TravelPlan | null;
}): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { toast } = useFeedback();
  const { save, remove } = useTravelChanges(meeting.id);
  const removal = useTask();
  const [removed, setRemoved] = useState(false);
  const zone = meeting.timeZone;
  const zoneHint = t('travel.zoneHint', { place: placeOf(zone) });

  const form = useSchemaForm({
    schema: travelForm(zone),
    defaults: travelValuesOf(plan ?? NO_TRAVEL_NEEDED, zone),
    save: (_values, arrangements) => save(arrangements),
    onSaved() {
      toast(t('travel.saved'));
      goBack();
    },
  });
  const field = (name: keyof TravelValues): FieldProps<TravelValues> => ({
    control: form.control,
    name,
    label: t(`travel.fields.${name}`),
  });

  // After a render, so that the guard against leaving is lifted first.
  useEffect(() => {
    if (removed) goBack();
  }, [goBack, removed]);

  async function askToRemove(): Promise<void> {
    const ask = {
      ...t('travel.removeQuestion', { returnObjects: true }),
      destructive: true,
    };
    setRemoved(await removal.run(remove, { ask, done: t('travel.removed') }));
  }

  return (
    <FormPage
      form={{ ...form, unsaved: form.unsaved && !removed }}
      title={t('travel.mine')}
      subtitle={meeting.title}
    >
      <Banner
        icon={CalendarClock}
        title={meeting.location ?? undefined}
        text={formatMeetingTime(meeting, zone, zone)}
      />
      <Section title={t('travel.journey')}>
        <Card>
          <ChipsField
            {...field('mode')}
            fill
            options={TRAVEL_MODES.map(value => ({
              value,
              label: t(`travel.modes.${value}`),
              icon: MODE_ICONS[value],
            }))}
          />
          <DateTimeField {...field('arriveAt')} optional hint={zoneHint} />
          <DateTimeField {...field('departAt')} optional hint={zoneHint} />
          <TextField
            {...field('carrier')}
            placeholder={t('travel.examples.carrier')}
          />
          <TextField {...field('bookingRef')} />
        </Card>
      </Section>
      <Section title={t('travel.stay')}>
        <Card>
          <TextField {...field('hotelName')} />
          <DateTimeField {...field('checkIn')} dateOnly optional />
          <DateTimeField {...field('checkOut')} dateOnly optional />
        </Card>
      </Section>
      <Card>
        <TextField
          {...field('notes')}
          kind="paragraph"
          placeholder={t('travel.examples.notes')}
          hint={t('travel.private')}
        />
      </Card>
      {plan && (
        <Button
          variant="redOutlined"
          label={t('travel.remove')}
          busy={removal.busy}
          onPress={askToRemove}
        />
      )}
    </FormPage>
  );
}

export function TravelScreen({ route }: ScreenProps<'Travel'>): ReactNode {
  const { t } = useTranslation();
  const { meetingId } = route.params;
  const parts = mapLive(
    allLive({
      meeting: useMeeting(meetingId),
      plan: useMyTravelPlan(meetingId),
    }),
    ({ meeting, plan }) => meeting && { meeting, plan },
  );
  return (
    <PageWhenLoaded title={t('travel.mine')} live={parts}>
      {loaded => <TravelEditor {...loaded} />}
    </PageWhenLoaded>
  );
}
