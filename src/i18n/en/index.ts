import { accounts } from './accounts';
import { alerts } from './alerts';
import { analytics } from './analytics';
import { common } from './common';
import { companion } from './companion';
import { faces } from './faces';
import { focus } from './focus';
import { glance } from './glance';
import { home } from './home';
import { pairing } from './pairing';
import { paste } from './paste';
import { pro } from './pro';
import { queue } from './queue';
import { settings } from './settings';
import { sync } from './sync';
import { usageWindow } from './usageWindow';
import { week } from './week';

export const en = {
  accounts,
  alerts,
  analytics,
  common,
  companion,
  faces,
  focus,
  glance,
  home,
  pairing,
  paste,
  pro,
  queue,
  settings,
  sync,
  usageWindow,
  week,
};
