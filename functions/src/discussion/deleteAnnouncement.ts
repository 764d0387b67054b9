import { deleteAnnouncement } from '@domain/discussion/contracts';
import { boardAction } from '../core/action';
import { retractNotices } from '../core/notify';

export const deleteAnnouncementAction = boardAction(deleteAnnouncement, {
  allow: 'admin',
  target: (reader, input) =>
    reader.require('announcements', input.announcementId),
  audit: ({ target }) => target.title,
  async run({ work, target }) {
    work.delete('announcements', target.id);
    await retractNotices(work, target.id, async () => false);
  },
});
