import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/buttons/IconButton';
import { Card } from '@components/common/Card';
import { Text } from '@components/common/Text';
import { mentionedIn, partsOf } from '@domain/discussion/mentions';
import type { Comment } from '@domain/discussion/records';
import { formatInstant } from '@domain/time';
import { useNamesOf } from '@hooks/useCard';
import { useUserId } from '@hooks/useSession';
import { Byline } from './Byline';

export type CommentCardProps = {
  comment: Comment;
  onMenu?(comment: Comment): void;
};

export function CommentCard({
  comment,
  onMenu,
}: CommentCardProps): ReactElement {
  const { t } = useTranslation();
  const mentionedIds = mentionedIn(comment.text);
  const mentionsReader = mentionedIds.includes(useUserId());
  const nameOf = useNamesOf(mentionedIds);
  const time = formatInstant(comment.createdAt, 'dateTime');
  return (
    <Card stripe={mentionsReader ? 'gold' : undefined}>
      <Byline
        userId={comment.userId}
        when={comment.editedAt ? t('discussion.edited', { time }) : time}
      >
        {onMenu && (
          <IconButton
            icon={Ellipsis}
            label={t('discussion.commentActions', { time })}
            onPress={() => onMenu(comment)}
          />
        )}
      </Byline>
      <Text selectable>
        {partsOf(comment.text).map((part, index) =>
          'text' in part ? (
            part.text
          ) : (
            <Text key={index} variant="strong" color="goldText">
              @{nameOf(part.userId)}
            </Text>
          ),
        )}
      </Text>
    </Card>
  );
}
