import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import type { Version } from '@domain/documents/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCarriedNotes } from '@hooks/useCarriedNotes';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';
import { UnplacedNotesSheet } from './UnplacedNotesSheet';

export type VersionNoticeProps = {
  version: Version;
  versions: Version[];
  /** The earlier version that the reader last had open. */
  lastRead: Version | undefined;
};

export function VersionNotice({
  version,
  versions,
  lastRead,
}: VersionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { work, carriedCount, unplaced } = useCarriedNotes(version, versions);
  const [hidden, setHidden] = useState(false);
  const [listing, setListing] = useState(false);
  if (hidden || (!lastRead && !work && unplaced.length === 0)) return null;

  const aboutNotes = work
    ? t(`compare.bar.carrying.${work.status}`)
    : carriedCount > 0 && t('compare.bar.carried', { count: carriedCount });
  return (
    <Inline gap="none" align="flex-start" style={styles.bar}>
      <Inline grow wrap gap="xs">
        <Stack gap="none" role="status" style={styles.words}>
          <Text variant="detailStrong">
            {lastRead
              ? t('compare.bar.updated')
              : t('compare.bar.earlierNotes')}
          </Text>
          {aboutNotes ? (
            <Text variant="caption" color="secondary">
              {aboutNotes}
            </Text>
          ) : null}
        </Stack>
        <Inline wrap gap="xs" style={styles.buttons}>
          {lastRead && (
            <Button
              compact
              label={t('compare.bar.whatChanged')}
              onPress={() =>
                navigation.push('Compare', {
                  documentId: version.documentId,
                  fromVersionId: lastRead.id,
                  toVersionId: version.id,
                })
              }
            />
          )}
          {unplaced.length > 0 && (
            <Button
              compact
              variant="outlined"
              label={t('compare.bar.unplaced', { count: unplaced.length })}
              onPress={() => setListing(true)}
            />
          )}
          {work?.status === 'error' && (
            <Button
              compact
              variant="outlined"
              label={t('common.retry')}
              onPress={work.retry}
            />
          )}
        </Inline>
      </Inline>
      <IconButton
        icon={X}
        label={t('compare.bar.dismiss')}
        onPress={() => setHidden(true)}
      />
      {listing && (
        <UnplacedNotesSheet
          notes={unplaced}
          onClose={() => setListing(false)}
        />
      )}
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    paddingLeft: space.page,
    paddingVertical: space.xs,
    backgroundColor: colors.goldTint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  buttons: { maxWidth: '100%' },
}));
