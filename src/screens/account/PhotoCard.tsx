import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Card } from '@components/common/Card';
import { Inline, Stack } from '@components/common/Layout';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { setPhoto } from '@domain/account/contracts';
import type { User } from '@domain/account/records';
import { useAction, useTask } from '@hooks/useAction';
import { useChoosePhoto } from '@hooks/usePhoto';
import { PersonAvatar } from './PersonAvatar';

export type PhotoCardProps = { profile: User };

export function PhotoCard({ profile }: PhotoCardProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.profile' });
  const { toast } = useFeedback();
  const choosePhoto = useChoosePhoto();
  const store = useAction(setPhoto);
  const { busy, run } = useTask();

  async function choose(): Promise<void> {
    if (await choosePhoto()) toast(t('photoSaved'));
  }
  const ask = {
    title: t('removePhotoQuestion'),
    message: t('removePhotoMessage'),
    confirmLabel: t('removePhoto'),
    destructive: true,
  };

  return (
    <Card>
      <Stack align="center">
        <PersonAvatar userId={profile.id} size={96} ringed />
      </Stack>
      <Inline wrap justify="center">
        <Button
          compact
          variant="outlined"
          icon={Camera}
          label={t(profile.photoUrl ? 'changePhoto' : 'addPhoto')}
          busy={busy}
          onPress={() => run(choose)}
        />
        {profile.photoUrl !== null && (
          <Button
            compact
            variant="bare"
            label={t('removePhoto')}
            disabled={busy}
            onPress={() => run(() => store({ key: null }), { ask })}
          />
        )}
      </Inline>
    </Card>
  );
}
