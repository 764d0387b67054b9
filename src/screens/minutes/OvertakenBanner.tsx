import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Inline } from '@components/common/Layout';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { bothTexts } from '@domain/minutes/edits';
import { useNamesOf } from '@hooks/useCard';
import type { MinutesText, SavedText } from '@hooks/useMinutesText';

export type OvertakenBannerProps = { theirs: SavedText; mine: MinutesText };

/** Shows what a second editor saved, and has the writer choose what becomes of it. */
export function OvertakenBanner({
  theirs,
  mine,
}: OvertakenBannerProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const nameOf = useNamesOf(theirs.savedBy ? [theirs.savedBy] : []);

  async function replace(): Promise<void> {
    const question = t('minutes.editor.replaceQuestion', {
      returnObjects: true,
    });
    if (await confirm({ ...question, destructive: true }))
      mine.settle(mine.text);
  }

  return (
    <Banner
      tone="gold"
      title={t('minutes.editor.overtaken', {
        name: nameOf(theirs.savedBy ?? ''),
      })}
      text={theirs.text || t('minutes.editor.emptied')}
    >
      <Inline wrap>
        <Button
          grow
          compact
          variant="navy"
          label={t('minutes.editor.keepBoth')}
          onPress={() => mine.settle(bothTexts(theirs.text, mine.text))}
        />
        <Button
          grow
          compact
          variant="outlined"
          label={t('minutes.editor.keepMine')}
          onPress={replace}
        />
      </Inline>
    </Banner>
  );
}
