import { z } from 'zod';
import { TOPICS, type Settings, type Topic } from './records';

const switches = z.record(z.enum(TOPICS), z.boolean());

/** Settings store what is muted, so a new topic starts on; the form shows what is on. */
export const notificationChoices = z.object({
  alerts: switches,
  mail: switches,
});

export type NotificationChoices = z.output<typeof notificationChoices>;
type Switches = Record<Topic, boolean>;

const switchesOf = (muted: Topic[] = []): Switches =>
  Object.fromEntries(
    TOPICS.map(topic => [topic, !muted.includes(topic)]),
  ) as Switches;

const mutedIn = (chosen: Switches): Topic[] =>
  TOPICS.filter(topic => !chosen[topic]);

export function choicesOf(settings: Settings | null): NotificationChoices {
  return {
    alerts: switchesOf(settings?.mutedAlerts),
    mail: switchesOf(settings?.mutedMail),
  };
}

export function settingsOf(
  userId: string,
  { alerts, mail }: NotificationChoices,
): Settings {
  return { id: userId, mutedAlerts: mutedIn(alerts), mutedMail: mutedIn(mail) };
}
