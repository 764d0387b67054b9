import { accountScreens } from './account';
import { actionItemsScreens } from './actionItems';
import { compareScreens } from './compare';
import { decisionsScreens } from './decisions';
import { discussionScreens } from './discussion';
import { documentsScreens } from './documents';
import { homeScreens } from './home';
import { meetingsScreens } from './meetings';
import { minutesScreens } from './minutes';
import { peopleScreens } from './people';
import { readerScreens } from './reader';
import { surveysScreens } from './surveys';
import { travelScreens } from './travel';

export const screens = {
  ...accountScreens,
  ...actionItemsScreens,
  ...compareScreens,
  ...decisionsScreens,
  ...discussionScreens,
  ...documentsScreens,
  ...homeScreens,
  ...meetingsScreens,
  ...minutesScreens,
  ...peopleScreens,
  ...readerScreens,
  ...surveysScreens,
  ...travelScreens,
};
