import {
  destinationOf,
  isAbout,
  subjectShownBy,
  targetOf,
} from '@utils/noticeRoutes';

const targets = [
  ...[
    'meeting',
    'document',
    'actionItem',
    'survey',
    'resolution',
    'minutes',
    'announcement',
    'person',
  ].map(type => ({ type, id: 'same' })),
  { type: 'thread', id: 'same', threadId: 'document_same' },
  { type: 'thread', id: 'same', threadId: 'agendaItem_item_1' },
].map(targetOf);

test.each(targets)(
  'the screen that a $linkType notice opens marks it, and no other, as read',
  target => {
    const shown = subjectShownBy(destinationOf(target));
    expect(targets.filter(other => isAbout(other, shown))).toEqual([target]);
  },
);
