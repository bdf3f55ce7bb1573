import { alerts } from './alerts';
import { common } from './common';
import { home } from './home';
import { settings } from './settings';
import { usageWindow } from './usageWindow';

export const en = { alerts, common, home, settings, usageWindow };
