import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileUp from 'lucide-react-native/icons/file-up';
import ListPlus from 'lucide-react-native/icons/list-plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import { Card } from '@components/common/Card';
import { IconTile } from '@components/common/IconTile';
import { Inline } from '@components/common/Layout';
import { Section } from '@components/common/Section';
import { Text } from '@components/common/Text';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { space } from '@theme/spacing';

export function ShortcutsSection(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const shortcuts = [
    ['meeting', CalendarPlus, () => navigate('MeetingEditor', {})],
    ['upload', FileUp, () => navigate('Upload', {})],
    ['actionItem', ListPlus, () => navigate('ActionItemEditor', {})],
    ['invite', UserRoundPlus, () => navigate('Invite')],
    ['surveys', ClipboardList, () => navigate('Surveys')],
    ['engagement', ChartColumn, () => navigate('EngagementOverview')],
  ] as const;
  return (
    <Section title={t('home.shortcuts.title')}>
      <Inline wrap align="stretch">
        {shortcuts.map(([name, icon, open]) => (
          <Card key={name} onPress={open} style={styles.tile}>
            <IconTile icon={icon} tone="gold" size={42} />
            <Text variant="captionStrong" align="center">
              {t(`home.shortcuts.${name}`)}
            </Text>
          </Card>
        ))}
      </Inline>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    minWidth: 90 * PixelRatio.getFontScale(),
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
});
