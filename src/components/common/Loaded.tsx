import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@theme/ThemeProvider';
import type { Live } from '@typings/live';
import { Stack } from './Layout';
import { StateMessage, type StateMessageProps } from './StateMessage';

export type LoadedProps<Data> = {
  live: Live<Data>;
  /** Shown for an empty list or a missing record. */
  empty?: StateMessageProps;
  compact?: boolean;
  children(data: NonNullable<Data>): ReactNode;
};

/** Shows its children once the data is there, and otherwise says why it is not. */
export function Loaded<Data>({
  live,
  empty,
  compact,
  children,
}: LoadedProps<Data>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  switch (live.status) {
    case 'loading':
      return (
        <Stack padding="lg">
          <ActivityIndicator
            size={compact ? 'small' : 'large'}
            color={colors.goldDeep}
            aria-label={t('common.loading')}
          />
        </Stack>
      );
    case 'offline':
      return (
        <StateMessage
          compact={compact}
          icon={CloudOff}
          tone="gold"
          title={t('common.notSaved.title')}
          hint={t('common.notSaved.hint')}
        />
      );
    case 'error':
      return (
        <StateMessage
          compact={compact}
          icon={CircleAlert}
          tone="red"
          title={t('common.failed.title')}
          hint={t('common.failed.hint')}
          action={{ label: t('common.retry'), onPress: live.retry }}
        />
      );
  }

  const { data } = live;
  if (data === null || data === undefined) {
    return (
      <StateMessage
        compact={compact}
        {...(empty ?? {
          icon: EyeOff,
          title: t('common.gone.title'),
          hint: t('common.gone.hint'),
        })}
      />
    );
  }
  return empty && Array.isArray(data) && data.length === 0 ? (
    <StateMessage compact={compact} {...empty} />
  ) : (
    children(data)
  );
}
