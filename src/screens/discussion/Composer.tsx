import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { Button } from '@components/buttons/Button';
import {
  IconButton,
  type IconButtonProps,
} from '@components/buttons/IconButton';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { TextBox } from '@components/inputs/TextBox';
import type { Discussed } from '@domain/discussion/threads';
import { useTask } from '@hooks/useAction';
import { useMentions } from '@hooks/useMentions';

export type ComposerProps = {
  subject: Discussed;
  typed: string;
  onChange(typed: string): void;
  /** Those whom the text already mentions, which tells namesakes apart. */
  mentionedIds?: string[];
  button: Pick<IconButtonProps, 'icon' | 'label'>;
  /** Gets the text as it is stored. What was typed stays if this fails. */
  onSubmit(text: string): Promise<void>;
};

export function Composer({
  subject,
  typed,
  onChange,
  mentionedIds = [],
  button,
  onSubmit,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [pickedIds, setPickedIds] = useState(mentionedIds);
  const mentions = useMentions(typed, subject, pickedIds);
  const { busy, run } = useTask();

  function pick(userId: string, completed: string): void {
    setPickedIds([...pickedIds, userId]);
    onChange(completed);
    input.current?.focus();
  }

  return (
    <>
      {mentions.completions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          <Inline>
            {mentions.completions.map(
              ({ person: { userId, fullName }, completed }) => (
                <Button
                  key={userId}
                  compact
                  variant="outlined"
                  label={fullName}
                  spokenLabel={t('discussion.mention', { name: fullName })}
                  onPress={() => pick(userId, completed)}
                />
              ),
            )}
          </Inline>
        </ScrollView>
      )}
      {mentions.outsiders.length > 0 && (
        <Text variant="detail" color="goldText" role="status">
          {t('discussion.notTold', {
            names: mentions.outsiders
              .map(({ fullName }) => fullName)
              .join(', '),
          })}
        </Text>
      )}
      <Inline>
        <Stack grow>
          <TextBox
            ref={input}
            multiline
            label={t('discussion.yourComment')}
            placeholder={t('discussion.placeholder')}
            value={typed}
            onChangeText={onChange}
            textAlignVertical="top"
            style={typed !== '' && styles.inUse}
          />
        </Stack>
        <IconButton
          {...button}
          variant="gold"
          disabled={busy || mentions.loading || typed.trim() === ''}
          onPress={() => run(() => onSubmit(mentions.stored()))}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ inUse: { minHeight: 84, maxHeight: 140 } });
