import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '@components/common/Layout';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import type { Annotation } from '@domain/reader/records';
import { useNow } from '@hooks/useNow';
import { useUnsent } from '@hooks/useOutbox';
import { useOnline } from '@hooks/useSession';
import { corners } from '@theme/radius';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';

/** A note that is sent sooner than this was never worth a warning. */
const USUAL_DELAY = 5000;
const HINT_STAYS = 4000;

function Hint({ text }: { text: string }): ReactElement | null {
  const styles = useStyles();
  const [shown, setShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setShown(false), HINT_STAYS);
    return () => clearTimeout(timer);
  }, []);
  return shown ? (
    <Text variant="caption" color="onNavy" style={styles.hint}>
      {text}
    </Text>
  ) : null;
}

export type StageTagsProps = { documentId: string; hint: string | null };

/** At the head of the stage: how the chosen tool works, and what is still unsent. */
export function StageTags({ documentId, hint }: StageTagsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const now = useNow(USUAL_DELAY);
  const unsent = useUnsent('annotations').filter(
    ({ record, editedAt, offsetAtEdit, refused }) =>
      (record as Annotation).documentId === documentId &&
      (!online || refused || now - editedAt - offsetAtEdit > USUAL_DELAY),
  );
  return (
    <Inline wrap justify="center" role="status" style={styles.head}>
      {hint ? <Hint key={hint} text={hint} /> : null}
      {unsent.length > 0 && (
        <Tag
          icon={CloudUpload}
          tone={unsent.some(({ refused }) => refused) ? 'red' : 'gold'}
          label={t('reader.unsent.count', { count: unsent.length })}
        />
      )}
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  head: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.button,
    overflow: 'hidden',
    backgroundColor: colors.navyMid,
  },
}));
