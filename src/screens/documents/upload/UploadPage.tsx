import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Card } from '@components/common/Card';
import { Section } from '@components/common/Section';
import type { Placement } from '@domain/documents/forms';
import type { Paper } from '@domain/documents/records';
import { FormPage } from '@screens/shared/FormPage';
import { AccessFields } from '../access/AccessFields';
import { FolderField } from '../folders/FolderField';
import { MeetingField } from '../MeetingField';
import { FileCard } from './FileCard';
import { PickZone } from './PickZone';
import { useUploadForm } from './useUploadForm';

export type UploadPageProps = { start: Placement; replaces: Paper | null };

export function UploadPage({ start, replaces }: UploadPageProps): ReactElement {
  const { t } = useTranslation();
  const { form, entries, question, add, remove, cancel } = useUploadForm(
    start,
    replaces,
  );
  const { control, saving } = form;
  const isFinished =
    entries.length > 0 &&
    entries.every(({ state }) => state.phase === 'published');
  const listError = form.formState.errors.files;
  return (
    <FormPage
      title={t('documents.upload.title')}
      subtitle={replaces?.title}
      form={form}
      saveLabel={t(isFinished ? 'common.done' : 'documents.upload.publish')}
      secondary={
        saving && (
          <Button
            variant="outlined"
            label={t('common.cancel')}
            onPress={cancel}
          />
        )
      }
    >
      {entries.map(entry => (
        <FileCard
          key={entry.key}
          control={control}
          entry={entry}
          locked={saving}
          onRemove={() => remove(entry)}
        />
      ))}
      {!saving && (
        <>
          <PickZone
            compact={entries.length > 0}
            error={(listError?.root ?? listError)?.message}
            onPick={add}
          />
          {entries.length > 1 && entries.some(({ earlier }) => earlier) && (
            <Banner text={t('documents.upload.versionsKeep')} />
          )}
          <Section title={t('documents.upload.where')}>
            <Card>
              <FolderField control={control} name="folderId" />
              <MeetingField control={control} name="meetingId" />
            </Card>
          </Section>
          <Section title={t('documents.access.title')}>
            <Card>
              <AccessFields control={control} />
            </Card>
          </Section>
        </>
      )}
      {question}
    </FormPage>
  );
}
