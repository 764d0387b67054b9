import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@components/inputs/PickerField';
import { SwitchField } from '@components/inputs/SwitchField';
import { TextField } from '@components/inputs/TextField';
import { declareConflict } from '@domain/decisions/contracts';
import type {
  Declaration,
  DeclarationSubject,
} from '@domain/decisions/records';
import { useAction } from '@hooks/useAction';
import { useColleagues, useNameOf } from '@hooks/useDirectory';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useMembership } from '@hooks/useSession';
import { FormSheet } from '@screens/shared/FormSheet';
import { personOption } from '@screens/shared/options';
import { RegisteredInterestChips } from './RegisteredInterestChips';

export type DeclarationSheetProps = DeclarationSubject & {
  /** The declaration that this one corrects. */
  earlier?: Declaration;
  onClose(): void;
};

export function DeclarationSheet({
  earlier,
  onClose,
  ...subject
}: DeclarationSheetProps): ReactElement {
  const { t } = useTranslation();
  const me = useMembership();
  const isAdmin = me.role === 'admin';
  const nameOf = useNameOf();
  const people = useColleagues().data ?? [];
  const form = useSchemaForm({
    schema: declareConflict.input,
    defaults: {
      ...subject,
      userId: isAdmin ? '' : me.userId,
      nature: earlier?.nature ?? '',
      recused: earlier?.recused ?? true,
    },
    ask: declared =>
      declared.recused &&
      !earlier?.recused && {
        title:
          declared.userId === me.userId
            ? t('decisions.declarations.recuseSelf')
            : t('decisions.declarations.recuseOther', {
                name: nameOf(declared.userId),
              }),
        message: t('decisions.declarations.recuseMessage'),
        confirmLabel: t('decisions.declarations.recuse'),
      },
    save: useAction(declareConflict),
    onSaved: onClose,
  });
  const { control } = form;
  const [userId, nature] = useWatch({
    control,
    name: ['userId', 'nature'],
  });

  return (
    <FormSheet
      title={t('decisions.declarations.declare')}
      form={form}
      saveLabel={t('decisions.declarations.save')}

      onClose={onClose}
    >
      {isAdmin && (
        <PickerField
          control={control}
          name="userId"
          label={t('decisions.declarations.person')}
          options={people.map(personOption)}
        />
      )}
      {userId ? (
        <RegisteredInterestChips
          userId={userId}
          text={nature}
          onChoose={text =>
            form.setValue('nature', text, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ) : null}
      <TextField
        control={control}
        name="nature"
        kind="paragraph"
        label={t('decisions.interests.nature')}
        hint={t('decisions.declarations.natureHint')}
      />
      <SwitchField
        control={control}
        name="recused"
        disabled={earlier?.recused}
        label={t('decisions.declarations.stepAside')}
        hint={t('decisions.declarations.stepAsideHint')}
      />
    </FormSheet>
  );
}
