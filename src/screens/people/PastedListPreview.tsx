import type { ReactElement } from 'react';
import { Avatar } from '@components/common/Avatar';
import { Banner } from '@components/common/Banner';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { Text } from '@components/common/Text';
import { MAX_INVITEES } from '@domain/people/limits';
import type { PastedList } from '@domain/people/pastedList';
import { t } from '@domain/text';
import { useInvitations } from '@hooks/useMembers';

const NAMED_AT_MOST = 5;

export function firstFew(lines: string[]): string {
  const count = lines.length - NAMED_AT_MOST;
  const rest = count > 0 ? [t('people.invite.andMore', { count })] : [];
  return [...lines.slice(0, NAMED_AT_MOST), ...rest].join('\n');
}

export type PastedListPreviewProps = { list: PastedList };

/** What was understood of the pasted text, and what was not. */
export function PastedListPreview({
  list: { people, repeats, malformed, leftOut },
}: PastedListPreviewProps): ReactElement {
  const invited = new Set(useInvitations().data?.map(({ email }) => email));
  return (
    <>
      {malformed.length > 0 && (
        <Banner
          tone="gold"
          title={t('people.invite.malformed')}
          text={firstFew(malformed)}
        />
      )}
      {people.length > 0 && (
        <Section
          title={t('people.invite.understood', { count: people.length })}
          testID="invitees"
        >
          {leftOut.length > 0 && (
            <Banner
              title={t('people.invite.leftOut')}
              text={firstFew(leftOut)}
            />
          )}
          <RowGroup>
            {people.slice(0, MAX_INVITEES).map(({ email, fullName }) => (
              <Row
                key={email}
                compact
                leading={<Avatar name={fullName ?? email} size={38} />}
                title={fullName ?? email}
                detail={[
                  fullName && email,
                  invited.has(email) && t('people.invite.again'),
                ]}
              />
            ))}
          </RowGroup>
          {repeats > 0 && (
            <Text variant="detail" color="secondary">
              {t('people.invite.repeats', { count: repeats })}
            </Text>
          )}
        </Section>
      )}
    </>
  );
}
