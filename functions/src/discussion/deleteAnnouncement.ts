import { deleteAnnouncement } from '@domain/discussion/contracts';
import { retractHiddenNotices } from '../access/inbox';
import { boardAction } from '../core/action';

export const deleteAnnouncementAction = boardAction(deleteAnnouncement, {
  allow: 'admin',
  target: (reader, input) =>
    reader.require('announcements', input.announcementId),
  audit: ({ target }) => target.title,
  async run({ work, target }) {
    work.delete('announcements', target.id);
    await retractHiddenNotices(work, target.id);
  },
});
