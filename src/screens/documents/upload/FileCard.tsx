import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/buttons/IconButton';
import { Card } from '@components/common/Card';
import { ErrorText } from '@components/common/ErrorText';
import { IconTile } from '@components/common/IconTile';
import { Inline, Stack } from '@components/common/Layout';
import { Meter } from '@components/common/Meter';
import { Text } from '@components/common/Text';
import { TextField } from '@components/inputs/TextField';
import { accessOf, type UploadForm } from '@domain/documents/forms';
import { formatFileSize } from '@utils/fileSize';
import { useAccessWording } from '../access/useAccessWording';
import type { FileEntry } from './useUploadForm';

const LOOKS = {
  waiting: { icon: FileText, tone: 'green' },
  sending: { icon: FileText, tone: 'green' },
  published: { icon: CircleCheck, tone: 'green' },
  failed: { icon: CircleAlert, tone: 'red' },
} as const;

export type FileCardProps = {
  control: Control<UploadForm>;
  entry: FileEntry;
  /** While the batch is being sent. */
  locked: boolean;
  onRemove(): void;
};

export function FileCard({
  control,
  entry,
  locked,
  onRemove,
}: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const describeAccess = useAccessWording();
  const { file, state, index, earlier, placement } = entry;
  const isEditable = !locked && state.phase !== 'published';

  function progress(): string {
    if (state.phase === 'published')
      return t('documents.upload.publishedAs', { version: state.version });
    if (state.phase !== 'sending') return formatFileSize(file.sizeBytes);
    return state.fraction < 1
      ? t('documents.upload.sending', {
          percent: Math.floor(state.fraction * 100),
        })
      : t('documents.upload.checking');
  }

  return (
    <Card stripe={LOOKS[state.phase].tone} testID="upload-file">
      <Inline gap="md">
        <IconTile {...LOOKS[state.phase]} size={38} />
        <Stack grow gap="none">
          <Text variant="strong">{file.name}</Text>
          <Text variant="detail" color="secondary">
            {progress()}
          </Text>
        </Stack>
        {isEditable && (
          <IconButton
            icon={X}
            label={t('documents.upload.remove', { name: file.name })}
            onPress={onRemove}
          />
        )}
      </Inline>
      {state.phase === 'sending' && (
        <Meter tone="green" fraction={state.fraction} label={file.name} />
      )}
      <ErrorText message={state.phase === 'failed' && state.message} />
      {isEditable && (
        <TextField
          control={control}
          name={`files.${index}.title`}
          label={t('documents.title')}
        />
      )}
      {isEditable && earlier && (
        <Stack gap="none">
          <Text variant="detailStrong" color="goldText">
            {earlier.minutesAccess
              ? t('documents.upload.minutesTitle')
              : t('documents.upload.becomes', {
                  version: earlier.versionCount + 1,
                })}
          </Text>
          {!earlier.minutesAccess && (
            <Text variant="detail" color="secondary">
              {describeAccess(accessOf(placement.access))}
            </Text>
          )}
          {earlier.meetingId !== null &&
            earlier.meetingId !== placement.meetingId && (
              <Text variant="detail" color="secondary">
                {t('documents.upload.leavesMeeting')}
              </Text>
            )}
        </Stack>
      )}
    </Card>
  );
}
