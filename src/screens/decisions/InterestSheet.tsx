import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { DateTimeField } from '@components/inputs/DateTimeField';
import { TextField } from '@components/inputs/TextField';
import { deleteInterest, saveInterest } from '@domain/decisions/contracts';
import type { Interest } from '@domain/decisions/records';
import { useAction, useTask } from '@hooks/useAction';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useMembership } from '@hooks/useSession';
import { FormSheet } from '@screens/shared/FormSheet';

export type InterestSheetProps = { interest?: Interest; onClose(): void };

export function InterestSheet({
  interest,
  onClose,
}: InterestSheetProps): ReactElement {
  const { t } = useTranslation();
  const { boardId } = useMembership();
  const remove = useAction(deleteInterest);
  const { run, busy } = useTask();
  const form = useSchemaForm({
    schema: saveInterest.input,
    defaults: {
      boardId,
      interestId: interest?.id ?? '',
      organisation: interest?.organisation ?? '',
      nature: interest?.nature ?? '',
      since: interest?.since ?? '',
      until: interest?.until ?? '',
    },
    save: useAction(saveInterest),
    onSaved: onClose,
  });
  const { control } = form;

  const askToDelete = (interestId: string): Promise<boolean> =>
    run(() => remove({ interestId }).then(onClose), {
      ask: {
        title: t('decisions.interests.deleteQuestion'),
        message: t('decisions.interests.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
    });

  return (
    <FormSheet
      title={t(`decisions.interests.${interest ? 'edit' : 'add'}`)}
      form={form}
      onClose={onClose}
      secondary={
        interest && (
          <Button
            variant="redOutlined"
            label={t('common.delete')}
            busy={busy}
            onPress={() => askToDelete(interest.id)}
          />
        )
      }
    >
      <TextField
        control={control}
        name="organisation"
        label={t('decisions.interests.organisation')}
      />
      <TextField
        control={control}
        name="nature"
        kind="paragraph"
        label={t('decisions.interests.nature')}
        hint={t('decisions.interests.natureHint')}
      />
      {(['since', 'until'] as const).map(name => (
        <DateTimeField
          key={name}
          control={control}
          name={name}
          label={t(`decisions.interests.${name}`)}
          dateOnly
          optional
        />
      ))}
    </FormSheet>
  );
}
