import type { Page } from '@playwright/test';
import { OPENING } from '@domain/minutes/records';
import type { Destination, TabRoutes } from '../../src/types/routes';

/** The records that the tour opens, all of one board. */
export interface TourIds {
  /** A scheduled meeting, one of its items, and a paper with two versions. */
  meetingId: string;
  agendaItemId: string;
  documentId: string;
  /** A past meeting whose minutes are circulated. */
  minutedMeetingId: string;
  folderId: string;
  actionItemId: string;
  /** A resolution whose vote is open. */
  resolutionId: string;
  openSurveyId: string;
  closedSurveyId: string;
  committeeId: string;
  userId: string;
}

export type ScreenName = Destination['name'] | keyof TabRoutes;

export interface Stop {
  name: ScreenName;
  params?: object;
  /** Only administrators are led to it. */
  adminOnly: boolean;
}

type ParamsByName = {
  [Place in Destination as Place['name']]?: Place['params'];
};

export const TABS: (keyof TabRoutes)[] = [
  'Home',
  'Meetings',
  'Documents',
  'ActionItems',
  'More',
];

/** Every screen behind sign-in. */
export function tourOf(ids: TourIds): Stop[] {
  const { meetingId, agendaItemId, documentId, folderId, userId } = ids;
  const { actionItemId, resolutionId, committeeId, minutedMeetingId } = ids;
  const everyone: ParamsByName = {
    BoardSwitcher: undefined,
    AllBoards: undefined,
    JoinBoard: undefined,
    Meeting: { meetingId },
    Attendees: { meetingId },
    Agenda: { meetingId },
    AgendaItem: { meetingId, agendaItemId },
    Travel: { meetingId },
    BoardBook: { meetingId },
    Minutes: { meetingId: minutedMeetingId },
    RollCall: { meetingId: minutedMeetingId },
    Folder: { folderId },
    Paper: { documentId },
    Viewer: { documentId },
    Compare: { documentId },
    Search: undefined,
    Thread: { subjectType: 'document', subjectId: documentId },
    ActionItem: { actionItemId },
    Resolutions: undefined,
    Resolution: { resolutionId },
    Interests: undefined,
    Surveys: undefined,
    Survey: { surveyId: ids.openSurveyId },
    Directory: undefined,
    Person: { userId },
    Committees: undefined,
    Committee: { committeeId },
    Announcements: undefined,
    Notifications: undefined,
    Settings: undefined,
    Profile: undefined,
    NotificationChoices: undefined,
    Storage: undefined,
    Deletion: undefined,
  };
  const administrators: ParamsByName = {
    BoardEditor: { creating: false },
    Members: undefined,
    Invite: undefined,
    CommitteeEditor: { committeeId },
    MeetingEditor: { meetingId },
    AgendaItemEditor: { meetingId, agendaItemId },
    TravelRoster: { meetingId },
    MinutesText: {
      meetingId: minutedMeetingId,
      partKey: OPENING,
      heading: 'Opening',
    },
    Upload: { folderId },
    EngagementOverview: undefined,
    Engagement: { documentId },
    Preparation: { meetingId },
    ActionItemEditor: { actionItemId },
    ResolutionEditor: {},
    ShowOfHands: { resolutionId },
    SurveyBuilder: { template: 'board' },
    SurveyResults: { surveyId: ids.closedSurveyId },
    AnnouncementEditor: undefined,
    AuditLog: undefined,
  };
  const stops = (screens: ParamsByName, adminOnly: boolean) =>
    Object.entries(screens).map(([name, params]) => ({
      name: name as ScreenName,
      params,
      adminOnly,
    }));
  return [
    ...TABS.map(name => ({ name, adminOnly: false })),
    ...stops(everyone, false),
    ...stops(administrators, true),
  ];
}

/** Calls a method of the first screen's `navigation` prop, found in React's tree. */
export function steer(page: Page, method: string, ...inputs: unknown[]) {
  return page.evaluate(
    call => {
      performance.mark('steered');
      const [[, container]] = Object.entries<any>(
        document.getElementById('root') ?? {},
      ).filter(([name]) => name.startsWith('__reactContainer'));
      const fibers = [container.stateNode.current];
      for (const { memoizedProps, child, sibling } of fibers) {
        if (memoizedProps?.route && memoizedProps.navigation)
          return memoizedProps.navigation[call.method](...call.inputs);
        fibers.push(...[child, sibling].filter(Boolean));
      }
      throw new Error('No screen is mounted');
    },
    { method, inputs },
  );
}

/** Opens a screen over those that are open, or closes them all and shows a tab. */
export async function openScreen(
  page: Page,
  name: ScreenName,
  params?: object,
) {
  if (TABS.some(tab => tab === name))
    await steer(page, 'popTo', 'Tabs', { screen: name, params });
  else await steer(page, 'push', name, params);
}

export async function closeScreens(page: Page) {
  await steer(page, 'popTo', 'Tabs');
}

/** The names that the running app has registered. Its tabs are known once one was opened. */
export async function registeredScreens(page: Page): Promise<string[]> {
  const { routeNames, routes } = await steer(page, 'getState');
  return [
    ...routes[0].state.routeNames,
    ...routeNames.filter((name: string) => name !== 'Tabs'),
  ];
}

/** Resolves once the screen in front has shown no spinner for a few frames on end. */
export function whenLoaded(page: Page) {
  return page.evaluate(async () => {
    for (let calm = 0; calm < 4; calm++) {
      await new Promise(requestAnimationFrame);
      const spinner =
        '[role="progressbar"][aria-label^="Loading"]:not([aria-hidden="true"] *)';
      if (document.querySelector(spinner)) calm = 0;
    }
  });
}
