import auth from './auth.json';
import claims from './claims.json';
import common from './common.json';
import counter from './counter.json';
import credits from './credits.json';
import documents from './documents.json';
import findings from './findings.json';
import newClaim from './newClaim.json';
import photos from './photos.json';
import prices from './prices.json';
import reminders from './reminders.json';
import roofQuestions from './roofQuestions.json';
import send from './send.json';
import settings from './settings.json';
import timeline from './timeline.json';

export const en = {
  auth,
  claims,
  common,
  counter,
  credits,
  documents,
  findings,
  newClaim,
  photos,
  prices,
  reminders,
  roofQuestions,
  send,
  settings,
  timeline,
};
