import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Card } from '@components/common/Card';
import { Section } from '@components/common/Section';
import { SwitchRow } from '@components/inputs/SwitchRow';
import { TextField } from '@components/inputs/TextField';
import { FormPage } from '@screens/shared/FormPage';
import { PeopleFields } from './PeopleFields';
import { TimeFields } from './TimeFields';
import { useMeetingForm, type MeetingFormProps } from './useMeetingForm';

export function MeetingForm(props: MeetingFormProps): ReactElement {
  const { t } = useTranslation();
  const { editing, copyAgendaFrom } = props;
  const { form, save } = useMeetingForm(props);
  const [askAgain, setAskAgain] = useState(false);
  const { control } = form;
  const status = editing?.status ?? 'draft';
  const { start, end, timeZone } = form.formState.dirtyFields;
  const moved = status === 'scheduled' && Boolean(start || end || timeZone);

  return (
    <FormPage
      title={t(editing ? 'meetings.editor.edit' : 'meetings.editor.new')}
      form={form}
      saveLabel={t(
        status === 'draft'
          ? 'meetings.editor.saveAndInvite'
          : 'meetings.editor.saveChanges',
      )}
      onSave={() => save({ asDraft: false, askAgain: moved && askAgain })}
      secondary={
        status === 'draft' && (
          <Button
            grow
            variant="outlined"
            label={t('common.saveDraft')}
            disabled={form.saving}
            onPress={() => save({ asDraft: true, askAgain: false })}
          />
        )
      }
    >
      {copyAgendaFrom && (
        <Banner
          icon={Copy}
          text={t('meetings.editor.copyNote', { title: copyAgendaFrom.title })}
        />
      )}
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('meetings.editor.title')}
        />
      </Card>
      <TimeFields form={form}>
        {moved && (
          <Card tint="gold">
            <SwitchRow
              label={t('meetings.editor.askAgain')}
              hint={t('meetings.editor.askAgainHint')}
              value={askAgain}
              onChange={setAskAgain}
            />
          </Card>
        )}
      </TimeFields>
      <Section title={t('meetings.editor.where')}>
        <Card>
          <TextField
            control={control}
            name="location"
            label={t('meetings.editor.location')}
          />
          <TextField
            control={control}
            name="videoUrl"
            kind="link"
            label={t('meetings.editor.videoUrl')}
          />
        </Card>
      </Section>
      <PeopleFields form={form} />
    </FormPage>
  );
}
