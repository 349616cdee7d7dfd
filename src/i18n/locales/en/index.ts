import absences from './absences.json';
import account from './account.json';
import admin from './admin.json';
import alerts from './alerts.json';
import auth from './auth.json';
import common from './common.json';
import errors from './errors.json';
import issues from './issues.json';
import navigation from './navigation.json';
import photos from './photos.json';
import progress from './progress.json';
import reports from './reports.json';
import serviceRequests from './serviceRequests.json';
import settings from './settings.json';
import sync from './sync.json';
import taskSets from './taskSets.json';
import tasks from './tasks.json';
import visitors from './visitors.json';

export const en = {
  absences,
  account,
  admin,
  alerts,
  auth,
  common,
  errors,
  issues,
  navigation,
  photos,
  progress,
  reports,
  serviceRequests,
  settings,
  sync,
  taskSets,
  tasks,
  visitors,
};
