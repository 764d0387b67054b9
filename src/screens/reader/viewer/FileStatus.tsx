import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/common/Card';
import { Loaded } from '@components/common/Loaded';
import { Meter } from '@components/common/Meter';
import { StateMessage } from '@components/common/StateMessage';
import { Text } from '@components/common/Text';
import type { Version } from '@domain/documents/records';
import { useTask } from '@hooks/useAction';
import {
  useDownloadProgress,
  usePaperFile,
  useReopenFile,
} from '@hooks/usePaperFile';
import { sizes } from '@theme/metrics';
import { space } from '@theme/spacing';
import { downloadFailure } from '../downloadFailure';

export type FileStatusProps = {
  version: Version;
  undrawable: boolean;
  onReopen(): void;
};

/** Stands over a blank page and says why it is blank. */
export function FileStatus({
  version,
  undrawable,
  onReopen,
}: FileStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const file = usePaperFile(version);
  const fraction = useDownloadProgress(version);
  const reopen = useReopenFile(version);
  const { run } = useTask();

  const failure = (
    title: string,
    hint: string,
    onPress: () => void,
  ): ReactNode => (
    <StateMessage
      icon={CircleAlert}
      tone="red"
      title={title}
      hint={hint}
      action={{ label: t('common.retry'), onPress }}
    />
  );

  function explanation(): ReactNode {
    if (file.status === 'offline')
      return <Loaded live={file}>{() => null}</Loaded>;
    if (file.error)
      return failure(
        t('reader.viewer.notFetched'),
        downloadFailure(file.error),
        file.retry,
      );
    if (undrawable)
      return failure(
        t('reader.viewer.notDrawn'),
        t('reader.viewer.notDrawnHint'),
        () => {
          onReopen();
          void run(reopen);
        },
      );
    if (file.data || fraction === null) return null;
    const label = t('reader.viewer.downloading', {
      percent: Math.round(fraction * 100),
    });
    return (
      <>
        <Text variant="strong" align="center">
          {label}
        </Text>
        <Meter fraction={fraction} label={label} />
      </>
    );
  }

  const content = explanation();
  return content ? (
    <View style={[StyleSheet.absoluteFill, styles.middle]}>
      <Card style={styles.card}>{content}</Card>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  middle: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    paddingBottom: 2.5 * sizes.touch,
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: sizes.dialog },
});
