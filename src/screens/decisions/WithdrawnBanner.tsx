import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { reissueResolution } from '@domain/decisions/contracts';
import { useAction, useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useReissue } from '@hooks/useResolutions';
import { useIsAdmin } from '@hooks/useSession';

export type WithdrawnBannerProps = { resolutionId: string };

export function WithdrawnBanner({
  resolutionId,
}: WithdrawnBannerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const reissued = useReissue(resolutionId);
  const reissue = useAction(reissueResolution);
  const { run, busy } = useTask();
  const show = (next: { resolutionId: string }): void =>
    navigation.replace('Resolution', next);

  return (
    <Banner text={t('decisions.withdrawnNote')}>
      {reissued && (
        <Button
          compact
          variant="outlined"
          label={t('decisions.seeReissue')}
          onPress={() => show({ resolutionId: reissued.id })}
        />
      )}
      {!reissued && isAdmin && (
        <Button
          label={t('decisions.reissue')}
          busy={busy}
          onPress={() => run(() => reissue({ resolutionId }).then(show))}
        />
      )}
    </Banner>
  );
}
