import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Card } from '@components/common/Card';
import { Inline, Stack } from '@components/common/Layout';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import type { Passage } from '@domain/minutes/passages';
import { CLOSING, type Minutes } from '@domain/minutes/records';
import { formatInstant } from '@domain/time';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useIsAdmin } from '@hooks/useSession';
import { BlockView } from './BlockView';

export type PassageCardProps = { minutes: Minutes; passage: Passage };

export function PassageCard({
  minutes,
  passage,
}: PassageCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isAdmin = useIsAdmin();
  const { key, heading, part, blocks, annex } = passage;
  if (!isAdmin && key === CLOSING && blocks.length === 0) return null;

  const withheld = !part && minutes.partKeys.includes(key);
  const savedAt = part?.savedAt ?? 0;
  const label = t(part?.text ? 'minutes.editor.edit' : 'minutes.editor.add');
  return (
    <Card>
      <Stack testID="passage">
        <Text variant="button" role="heading">
          {heading}
        </Text>
        {blocks.map((block, index) => (
          <BlockView key={index} block={block} />
        ))}
      </Stack>
      {annex && (
        <Banner
          icon={Lock}
          title={t('minutes.annexTag')}
          text={t('minutes.annexHint')}
        />
      )}
      {withheld && (
        <Banner icon={Lock} tone="grey" text={t('minutes.withheld')} />
      )}
      {savedAt > (minutes.circulatedAt ?? Infinity) && (
        <Tag
          tone="gold"
          label={t('minutes.amended', {
            time: formatInstant(savedAt, 'dateTime'),
          })}
        />
      )}
      {isAdmin && (
        <Inline>
          <Button
            compact
            variant="outlined"
            icon={part?.text ? Pencil : Plus}
            label={label}
            spokenLabel={t('common.labelled', { label, value: heading })}
            onPress={() =>
              navigate('MinutesText', {
                meetingId: minutes.id,
                partKey: key,
                heading,
              })
            }
          />
        </Inline>
      )}
    </Card>
  );
}
