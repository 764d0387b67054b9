import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { IconTile } from '@components/common/IconTile';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { toggled } from '@components/inputs/Chips';
import { FieldFrame, type FieldProps } from '@components/inputs/FieldFrame';
import {
  OptionSheet,
  type OptionSheetProps,
} from '@components/modals/OptionSheet';
import { formatInstant } from '@domain/time';
import { useLinkablePapers } from '@hooks/useLinkablePapers';
import { usePapersById } from '@hooks/usePapers';

export type LinkedPapersFieldProps<Values extends FieldValues> =
  FieldProps<Values> & {
    /** Its papers are offered first. */
    meetingId?: string | null;
  };

type PaperSheetProps = Pick<
  OptionSheetProps<string>,
  'chosen' | 'onPress' | 'onClose'
> & { meetingId: string | null };

/** A part of its own, so that the board's papers load only once it opens. */
function PaperSheet({ meetingId, ...sheet }: PaperSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = useLinkablePapers(meetingId).map(paper => ({
    value: paper.id,
    label: paper.title,
    detail:
      meetingId && paper.meetingId === meetingId
        ? t('meetings.item.ofThisMeeting')
        : formatInstant(paper.publishedAt, 'date'),
  }));
  return (
    <OptionSheet
      multiple
      title={t('meetings.item.linkPapers')}
      options={options}
      {...sheet}
    />
  );
}

/** Chooses papers of the board. Its value is a list of their ids. */
export function LinkedPapersField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  meetingId = null,
}: LinkedPapersFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const ids: string[] = field.value;
  const { data: papers = [] } = usePapersById(ids);
  const toggle = (id: string): void => field.onChange(toggled(ids, id));

  return (
    <>
      <FieldFrame
        name={name}
        label={label}
        hint={hint}
        error={fieldState.error?.message}
      >
        {papers.map(({ id, title }) => (
          <Inline key={id} gap="md">
            <IconTile icon={FileText} size={38} />
            <Stack grow>
              <Text variant="strong">{title}</Text>
            </Stack>
            <IconButton
              icon={X}
              label={t('meetings.item.unlink', { title })}
              onPress={() => toggle(id)}
            />
          </Inline>
        ))}
        <Button
          compact
          variant="outlined"
          icon={Paperclip}
          label={t('meetings.item.linkPapers')}
          onPress={() => setChoosing(true)}
        />
      </FieldFrame>
      {choosing && (
        <PaperSheet
          meetingId={meetingId}
          chosen={ids}
          onPress={toggle}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
