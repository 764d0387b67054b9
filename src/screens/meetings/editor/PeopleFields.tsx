import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { Loaded } from '@components/common/Loaded';
import { Section } from '@components/common/Section';
import { PickerField } from '@components/inputs/PickerField';
import { SwitchRow } from '@components/inputs/SwitchRow';
import type { MeetingValues } from '@domain/meetings/details';
import { sitsOn } from '@domain/meetings/invitees';
import { useCommittees } from '@hooks/useBoard';
import { useColleagues } from '@hooks/useDirectory';
import { committeeOption, personOption } from '@screens/shared/options';
import { allLive } from '@utils/live';

export type PeopleFieldsProps = { form: UseFormReturn<MeetingValues> };

export function PeopleFields({
  form: { control, setValue },
}: PeopleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const choices = allLive({
    committees: useCommittees(),
    people: useColleagues(),
  });
  const [committeeId = null, everyone = true] = useWatch({
    control,
    name: ['committeeId', 'invitesEveryone'],
  });
  const people = choices.data?.people ?? [];
  const seated = people.filter(person => sitsOn(person, committeeId));

  function inviteEveryone(on: boolean): void {
    setValue('invitesEveryone', on, { shouldDirty: true });
    setValue(
      'attendeeIds',
      seated.map(({ userId }) => userId),
    );
  }

  return (
    <Section title={t('meetings.editor.who')}>
      <Loaded compact live={choices}>
        {({ committees }) => (
          <Card>
            <PickerField
              control={control}
              name="committeeId"
              label={t('meetings.editor.body')}
              hint={t(
                committeeId
                  ? 'meetings.editor.committeeHint'
                  : 'meetings.editor.boardHint',
              )}
              options={[
                { value: null, label: t('common.wholeBoard') },
                ...committees.map(committeeOption),
              ]}
            />
            <SwitchRow
              label={t('meetings.editor.everyone')}
              hint={t('meetings.editor.everyoneHint', { count: seated.length })}
              value={everyone}
              onChange={inviteEveryone}
            />
            {!everyone && (
              <PickerField
                multiple
                control={control}
                name="attendeeIds"
                label={t('meetings.attendees.title')}
                options={seated.map(personOption)}
              />
            )}
            {committeeId !== null && (
              <PickerField
                multiple
                control={control}
                name="guestUserIds"
                label={t('meetings.editor.guests')}
                hint={t('meetings.editor.guestsHint')}
                placeholder={t('common.none')}
                options={people
                  .filter(person => !seated.includes(person))
                  .map(personOption)}
              />
            )}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
