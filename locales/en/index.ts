import { account } from './account';
import { common, validation, errors } from './common';
import { compare } from './compare';
import { decisions } from './decisions';
import { documents } from './documents';
import { home } from './home';
import { meetings } from './meetings';
import { minutes } from './minutes';
import { people } from './people';
import { reader } from './reader';
import { surveys } from './surveys';
import { discussion } from './discussion';
import { actionItems } from './actionItems';
import { travel } from './travel';
import { phone } from './phone';

export const en = {
  common,
  validation,
  errors,
  account,
  actionItems,
  compare,
  decisions,
  discussion,
  documents,
  home,
  meetings,
  minutes,
  people,
  phone,
  reader,
  surveys,
  travel,
};
