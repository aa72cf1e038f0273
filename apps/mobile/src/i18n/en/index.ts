import { auth } from './auth';
import { common } from './common';
import { companion } from './companion';
import { focus } from './focus';
import { goals } from './goals';
import { habits } from './habits';
import { health } from './health';
import { history } from './history';
import { inbox } from './inbox';
import { journal } from './journal';
import { lifeAreas } from './lifeAreas';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { presets } from './presets';
import { projects } from './projects';
import { review } from './review';
import { settings } from './settings';
import { sync } from './sync';
import { tasks } from './tasks';
import { teams } from './teams';
import { today } from './today';
import { widgets } from './widgets';

export const en = {
  auth,
  common,
  companion,
  focus,
  goals,
  habits,
  health,
  history,
  inbox,
  journal,
  lifeAreas,
  notifications,
  onboarding,
  presets,
  projects,
  review,
  settings,
  sync,
  tasks,
  teams,
  today,
  widgets,
};
