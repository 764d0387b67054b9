import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Folder from 'lucide-react-native/icons/folder';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Inline } from '@components/common/Layout';
import { Loaded } from '@components/common/Loaded';
import type { Option } from '@components/inputs/Chips';
import { OptionSheet } from '@components/modals/OptionSheet';
import { folderPaths } from '@domain/documents/folderTree';
import { useFolders } from '@hooks/usePapers';
import { useSearchableMeetings } from '@hooks/useSearch';
import { useOnline } from '@hooks/useSession';
import type { Live } from '@typings/live';
import { meetingOption } from '@screens/shared/options';
import { mapLive } from '@utils/live';

export type TextSource = { kind: 'meeting' | 'folder'; id: string };

const KINDS = [
  { kind: 'meeting', icon: CalendarDays },
  { kind: 'folder', icon: Folder },
] as const;

export type AddTextButtonsProps = {
  disabled: boolean;
  onPick(source: TextSource): void;
};

/** Lets the reader pick a meeting or folder whose text should be searched too. */
export function AddTextButtons({
  disabled,
  onPick,
}: AddTextButtonsProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [choosing, setChoosing] = useState<TextSource['kind'] | null>(null);
  const options: Record<TextSource['kind'], Live<Option<string>[]>> = {
    meeting: mapLive(useSearchableMeetings(choosing === 'meeting'), meetings =>
      meetings.map(meetingOption),
    ),
    folder: mapLive(useFolders(), folders =>
      folderPaths(choosing === 'folder' ? folders : []).map(({ id, path }) => ({
        value: id,
        label: path,
      })),
    ),
  };

  return (
    <>
      <Inline wrap>
        {KINDS.map(({ kind, icon }) => (
          <Button
            key={kind}
            compact
            grow
            variant="outlined"
            icon={icon}
            label={t(`compare.search.add.${kind}`)}
            disabled={disabled || !online}
            onPress={() => setChoosing(kind)}
          />
        ))}
      </Inline>
      {choosing && (
        <Loaded compact live={options[choosing]}>
          {choices => (
            <OptionSheet
              title={t(`compare.search.choose.${choosing}`)}
              options={choices}
              chosen={[]}
              onPress={id => onPick({ kind: choosing, id })}
              onClose={() => setChoosing(null)}
            />
          )}
        </Loaded>
      )}
    </>
  );
}
