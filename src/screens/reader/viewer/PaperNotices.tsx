import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Icon, type Glyph } from '@components/common/Icon';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { useDeviceValue } from '@hooks/useDeviceValue';
import type { ReadingPlace } from '@hooks/useReadingPlace';
import { useIsAdmin } from '@hooks/useSession';
import { VersionChangeBar } from '@screens/compare/VersionChangeBar';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';

type NoticeProps = {
  icon: Glyph;
  text: string;
  action?: { label: string; onPress(): void };
};

function Notice({ icon, text, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Inline style={styles.notice}>
      <Icon glyph={icon} size={16} color="goldText" />
      <Stack grow style={styles.words}>
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      </Stack>
      {action && <Button variant="bare" compact {...action} />}
    </Inline>
  );
}

export type PaperNoticesProps = { place: ReadingPlace };

/** The slim bars under the title. Mount it afresh for each version. */
export function PaperNotices({
  place: { paper, version, mark, goTo },
}: PaperNoticesProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [told, setTold] = useDeviceValue<true>('toldOfEngagement');
  const [lastReadVersionId] = useState(mark?.versionId ?? null);
  return (
    <>
      {(paper.withdrawn || version.withdrawn) && (
        <Notice icon={EyeOff} text={t('reader.viewer.isWithdrawn')} />
      )}
      {version.version < paper.currentVersion && (
        <Notice
          icon={FileClock}
          text={t('reader.viewer.earlier')}
          action={{
            label: t('reader.viewer.openCurrent', {
              version: paper.currentVersion,
            }),
            onPress: () => goTo({ documentId: paper.id }),
          }}
        />
      )}
      <VersionChangeBar
        paper={paper}
        version={version}
        lastReadVersionId={lastReadVersionId}
      />
      {!isAdmin && !told && (
        <Notice
          icon={Eye}
          text={t('reader.engagement.notice')}
          action={{
            label: t('reader.engagement.noticeSeen'),
            onPress: () => setTold(true),
          }}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  notice: {
    paddingLeft: space.page,
    paddingRight: space.xs,
    backgroundColor: colors.goldTint,
  },
  words: { paddingVertical: 6 },
}));
