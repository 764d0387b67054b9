import { useTranslation } from 'react-i18next';
import { useFeedback } from '@components/modals/FeedbackProvider';
import {
  approveMinutes,
  checkMinutes,
  circulateMinutes,
} from '@domain/minutes/contracts';
import { unprintableText } from '@domain/minutes/printout';
import type { Minutes } from '@domain/minutes/records';
import { useTask } from './useAction';
import { useUnsavedTexts } from './useMinutesText';
import { useServices } from './useServices';

/** Takes minutes one step on: a draft is circulated, and circulated minutes are approved. */
export function useMinutesStep({ id: meetingId, status, revision }: Minutes): {
  busy: boolean;
  advance(): void;
} {
  const { t } = useTranslation();
  const { call } = useServices();
  const { confirm, toast } = useFeedback();
  const { busy, run } = useTask();
  const unsaved = useUnsavedTexts(meetingId);

  async function approve(): Promise<void> {
    const { annexes, unprintable } = await call(checkMinutes, { meetingId });
    const agreed = await confirm({
      title: t('minutes.approve.title'),
      message: [
        t('minutes.approve.message'),
        annexes > 0 && t('minutes.approve.annexes', { count: annexes }),
        unprintable && unprintableText(unprintable),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('minutes.approve.confirm'),
    });
    if (!agreed) return;
    await call(approveMinutes, { meetingId, revision, unprintable });
    toast(t('minutes.approve.done'));
  }

  function advance(): void {
    if (unsaved.length > 0) toast(t('minutes.errors.unsaved'), 'failure');
    else if (status === 'circulated') void run(approve);
    else
      void run(() => call(circulateMinutes, { meetingId }), {
        ask: t('minutes.circulate.question', { returnObjects: true }),
        done: t('minutes.circulate.done'),
      });
  }
  return { busy, advance };
}
