import auth from './auth.json';
import caseForm from './caseForm.json';
import cases from './cases.json';
import common from './common.json';
import desk from './desk.json';
import intake from './intake.json';
import map from './map.json';
import profile from './profile.json';
import reports from './reports.json';
import review from './review.json';
import sync from './sync.json';
import users from './users.json';
import visit from './visit.json';

export default {
  auth,
  caseForm,
  cases,
  common,
  desk,
  intake,
  map,
  profile,
  reports,
  review,
  sync,
  users,
  visit,
};
