import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { callLink, mailLink } from '@domain/people/contactLinks';
import type { Colleague } from '@hooks/useDirectory';

export type ContactSectionProps = { person: Colleague };

export function ContactSection({
  person: { email, phone },
}: ContactSectionProps): ReactElement {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const open = (link: string): Promise<void> =>
    Linking.openURL(link).catch(() =>
      toast(t('people.person.noApp'), 'failure'),
    );
  return (
    <Section title={t('people.person.contact')}>
      <RowGroup>
        {email ? (
          <Row
            compact
            icon={Mail}
            tone="gold"
            title={t('people.person.mail')}
            detail={email}
            onPress={() => open(mailLink(email))}
          />
        ) : (
          <Row
            compact
            icon={EyeOff}
            title={t('people.person.private')}
            detail={t('people.person.privateHint')}
          />
        )}
        {phone ? (
          <Row
            compact
            icon={Phone}
            tone="gold"
            title={t('people.person.call')}
            detail={phone}
            onPress={() => open(callLink(phone))}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
