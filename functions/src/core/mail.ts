import * as logger from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import { isLoopback } from '@domain/settings';
import { t } from '@domain/text';
import { defineJob } from './jobs';
import { database } from './Reader';
import { setting } from './settings';

const SMTP_TIMEOUT = 20_000;
const NO_SUCH_MAILBOX = /^55\d[ -]5\.1\.[1-3]\b/;

/** Plain text only, so that what people typed can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  icalEvent?: {
    method: 'REQUEST' | 'CANCEL';
    filename: string;
    content: string;
  };
}

/** For jobs only; actions enqueue `mailJob`. */
export async function sendMail(mail: Mail, jobId: string): Promise<void> {
  const server = new URL(setting('SMTP_URL'));
  const from = setting('MAIL_FROM');
  const transport = createTransport({
    host: server.hostname,
    port: Number(server.port) || undefined,
    secure: server.protocol === 'smtps:',
    requireTLS: !isLoopback(server.href),
    ignoreTLS: isLoopback(server.href),
    auth: server.username
      ? {
          user: decodeURIComponent(server.username),
          pass: decodeURIComponent(server.password),
        }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  try {
    await transport.sendMail({
      ...mail,
      from: { name: t('common.appName'), address: from },
      // Mail programs fold a resend after a lost reply into the first copy.
      messageId: `<${jobId}@${from.split('@')[1]}>`,
    });
  } catch (error) {
    if (!NO_SUCH_MAILBOX.test((error as { response?: string }).response ?? ''))
      throw error;
    logger.error('A mail was refused for good: no such mailbox', { jobId });
  }
}

/** A mail is dropped if its notice is taken back before it could be sent. */
export const mailJob = defineJob<Mail & { noticeId?: string }>(
  'mail',
  async ({ noticeId, ...mail }, jobId) => {
    if (noticeId && !(await database.get('notifications', noticeId))) return;
    await sendMail(mail, jobId);
  },
);
