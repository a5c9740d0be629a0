// Each area lists its screens by route name: those that keep the tab bar, and those that cover it.
import * as floor from './floor';
import * as plans from './plans';
import * as requests from './requests';
import * as settings from './settings';
import * as staff from './staff';
import * as training from './training';

const AREAS = [training, plans, requests, floor, settings, staff];

export const IN_TABS = Object.assign({}, ...AREAS.map(area => area.inTabs));

// A screen over the tabs can lead to any other, as a workout does to a machine.
export const ALL_SCREENS = Object.assign({}, IN_TABS, ...AREAS.map(area => area.overTabs));
