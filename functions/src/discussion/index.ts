import type { Area } from '../core/area';
import { deleteAnnouncementAction } from './deleteAnnouncement';
import { postAnnouncementAction } from './postAnnouncement';

export const discussionArea: Area = {
  actions: [postAnnouncementAction, deleteAnnouncementAction],
};
