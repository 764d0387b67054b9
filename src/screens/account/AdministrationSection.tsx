import Building from 'lucide-react-native/icons/building';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { useAppNavigation } from '@hooks/useAppNavigation';

export function AdministrationSection(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const rows = [
    {
      icon: Users,
      title: t('account.more.members'),
      onPress: () => navigate('Members'),
    },
    {
      icon: ChartColumn,
      title: t('account.more.engagement'),
      onPress: () => navigate('EngagementOverview'),
    },
    {
      icon: Building,
      title: t('account.more.boardDetails'),
      onPress: () => navigate('BoardEditor', { creating: false }),
    },
    {
      icon: ScrollText,
      title: t('account.auditLog.title'),
      onPress: () => navigate('AuditLog'),
    },
  ];
  return (
    <Section title={t('account.more.administration')}>
      <RowGroup>
        {rows.map(row => (
          <Row key={row.title} compact tone="gold" {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
