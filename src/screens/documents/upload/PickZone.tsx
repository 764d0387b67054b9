import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '@components/buttons/Tappable';
import { ErrorText } from '@components/common/ErrorText';
import { Icon } from '@components/common/Icon';
import { Inline, Stack } from '@components/common/Layout';
import { StateMessage } from '@components/common/StateMessage';
import { Text } from '@components/common/Text';
import { MAX_FILE_MEGABYTES } from '@domain/fileKeys';
import { useTask } from '@hooks/useAction';
import { usePlatform } from '@hooks/usePlatform';
import { corners } from '@theme/radius';
import { themedStyles } from '@theme/ThemeProvider';
import type { PickedFile } from '@typings/files';

export type PickZoneProps = {
  compact: boolean;
  error: string | undefined;
  onPick(files: PickedFile[]): void;
};

export function PickZone({
  compact,
  error,
  onPick,
}: PickZoneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickFiles } = usePlatform();
  const task = useTask();
  return (
    <Stack gap="sm">
      <Tappable
        style={[styles.zone, error ? styles.invalid : null]}
        disabled={task.busy}
        onPress={() => task.run(async () => onPick(await pickFiles()))}
      >
        {compact ? (
          <Inline justify="center" padding="md">
            <Icon glyph={Plus} size={18} />
            <Text variant="strong">{t('documents.upload.addMore')}</Text>
          </Inline>
        ) : (
          <StateMessage
            icon={FileUp}
            tone="gold"
            title={t('documents.upload.choose')}
            hint={t('documents.upload.chooseHint', {
              megabytes: MAX_FILE_MEGABYTES,
            })}
          />
        )}
      </Tappable>
      <ErrorText message={error} />
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  zone: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: corners.card,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.redText },
}));
