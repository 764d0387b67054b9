import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@components/buttons/Button';
import { Card } from '@components/common/Card';
import { FieldFrame } from '@components/inputs/FieldFrame';
import { TextBox } from '@components/inputs/TextBox';
import { useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useConfirmDiscard } from '@hooks/useLeaveGuard';
import { useMinuteParts, useMinutes } from '@hooks/useMinutes';
import { useMinutesText, type SavedText } from '@hooks/useMinutesText';
import { FormPage } from '@screens/shared/FormPage';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { Routes, ScreenProps } from '@typings/routes';
import { allLive } from '@utils/live';
import { OvertakenBanner } from './OvertakenBanner';

/** An item that joined the agenda late has no part until its first save. */
const NOTHING_SAVED: SavedText = { text: '', revision: 0, savedBy: null };

function TextEditor({
  place,
  saved,
}: {
  place: Routes['MinutesText'];
  saved: SavedText;
}): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { busy, run } = useTask();
  const mine = useMinutesText(place, saved);
  const [finished, setFinished] = useState(false);

  useEffect(() => {
    if (finished) goBack();
  }, [finished, goBack]);

  async function discard(): Promise<void> {
    if (!(await confirmDiscard())) return;
    mine.discard();
    setFinished(true);
  }

  return (
    <FormPage
      title={place.heading}
      subtitle={t('minutes.title')}
      form={{
        submit: async () => setFinished(await run(mine.save)),
        saving: busy,
        failure: null,
        unsaved: mine.unsaved && !mine.kept,
      }}
      secondary={
        mine.unsaved && (
          <Button
            variant="outlined"
            label={t('minutes.editor.discard')}
            disabled={busy}
            onPress={discard}
          />
        )
      }
    >
      {mine.overtaken && <OvertakenBanner theirs={saved} mine={mine} />}
      <Card>
        <FieldFrame
          label={t('minutes.editor.label')}
          hint={t('minutes.editor.kept')}
          error={mine.kept ? undefined : t('minutes.editor.notKept')}
        >
          <TextBox
            kind="paragraph"
            label={t('minutes.editor.label')}
            placeholder={t('minutes.editor.placeholder')}
            value={mine.text}
            onChangeText={mine.type}
            readOnly={busy}
            style={styles.sheet}
          />
        </FieldFrame>
      </Card>
    </FormPage>
  );
}

export function MinutesTextScreen({
  route: { params },
}: ScreenProps<'MinutesText'>): ReactNode {
  const { meetingId, partKey, heading } = params;
  const minutes = useMinutes(meetingId);
  const parts = useMinuteParts(
    meetingId,
    minutes.data?.partKeys.filter(key => key === partKey) ?? [],
  );
  return (
    <PageWhenLoaded title={heading} live={allLive({ minutes, parts })}>
      {({ parts: [saved = NOTHING_SAVED] }) => (
        <TextEditor place={params} saved={saved} />
      )}
    </PageWhenLoaded>
  );
}

const styles = StyleSheet.create({ sheet: { minHeight: 260 } });
