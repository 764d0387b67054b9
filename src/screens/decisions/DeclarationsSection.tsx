import Handshake from 'lucide-react-native/icons/handshake';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/buttons/IconButton';
import { Banner } from '@components/common/Banner';
import { Loaded } from '@components/common/Loaded';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { Tag } from '@components/common/Tag';
import { removeDeclaration } from '@domain/decisions/contracts';
import type {
  Declaration,
  DeclarationSubject,
} from '@domain/decisions/records';
import { useAction, useTask } from '@hooks/useAction';
import { namesFrom, useCardsOf } from '@hooks/useCard';
import { useDeclarations } from '@hooks/useInterests';
import { useIsRecordLocked } from '@hooks/useRollCall';
import { useMembership } from '@hooks/useSession';
import { PersonAvatar } from '@screens/account/PersonAvatar';
import { DeclarationSheet } from './DeclarationSheet';

export type DeclarationsSectionProps = DeclarationSubject & {
  meetingId: string | null;
};

export function DeclarationsSection({
  meetingId,
  ...subject
}: DeclarationsSectionProps): ReactElement {
  const { t } = useTranslation();
  const me = useMembership();
  const declarations = useDeclarations(subject, meetingId);
  const people = useCardsOf(
    declarations.data?.map(({ userId }) => userId) ?? [],
  ).data;
  const nameOf = namesFrom(people);
  const locked = useIsRecordLocked(meetingId);
  const remove = useAction(removeDeclaration);
  const { run } = useTask();
  const [declaring, setDeclaring] = useState(false);
  const mine = declarations.data?.find(({ userId }) => userId === me.userId);
  const isAdmin = me.role === 'admin';

  function rowOf({ id, userId, nature, recused }: Declaration): ReactElement {
    const name = nameOf(userId);
    const role = people?.find(person => person.userId === userId)?.role;
    const askToRemove = (): Promise<boolean> =>
      run(() => remove({ declarationId: id }), {
        ask: {
          title: t('decisions.declarations.removeQuestion'),
          message: t('decisions.declarations.removeMessage', { name }),
          confirmLabel: t('decisions.declarations.remove'),
          destructive: true,
        },
      });
    return (
      <Row
        key={id}
        compact
        testID="declaration"
        leading={<PersonAvatar userId={userId} size={38} />}
        title={name}
        detail={[
          nature,
          recused && role === 'admin' && t('decisions.declarations.adminNote'),
        ]}
        tag={
          <Tag
            tone={recused ? 'red' : 'navy'}
            label={t(
              recused ? 'decisions.recused' : 'decisions.declarations.noted',
            )}
          />
        }
        control={
          isAdmin &&
          !locked && (
            <IconButton
              icon={Trash}
              label={t('decisions.declarations.removeOf', { name })}
              onPress={askToRemove}
            />
          )
        }
      />
    );
  }

  return (
    <Section
      title={t('decisions.interests.title')}
      action={
        !locked && {
          label: t('decisions.declarations.declare'),
          onPress: () => setDeclaring(true),
        }
      }
    >
      {mine?.recused && (
        <Banner
          tone="gold"
          title={t('decisions.declarations.youAreRecused')}
          text={t(`decisions.declarations.${isAdmin ? 'asAdmin' : 'asMember'}`)}
        />
      )}
      <Loaded
        compact
        live={declarations}
        empty={{ icon: Handshake, title: t('decisions.declarations.empty') }}
      >
        {all => <RowGroup>{all.map(rowOf)}</RowGroup>}
      </Loaded>
      {declaring && (
        <DeclarationSheet
          {...subject}
          earlier={isAdmin ? undefined : mine}
          onClose={() => setDeclaring(false)}
        />
      )}
    </Section>
  );
}
