import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import { Section } from '@components/common/Section';
import { Text } from '@components/common/Text';
import { useNameOf } from '@hooks/useDirectory';

export type AnsweredByProps = { userIds: string[] };

export function AnsweredBy({ userIds }: AnsweredByProps): ReactElement {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  return (
    <Section title={t('surveys.results.answeredBy')}>
      <Card>
        <Text>
          {userIds
            .map(userId => nameOf(userId))
            .sort()
            .join(', ')}
        </Text>
      </Card>
    </Section>
  );
}
