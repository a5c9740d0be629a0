import {SettingsScreen} from '../../screens/member/settings/SettingsScreen';

export const inTabs = {Settings: SettingsScreen};

export const overTabs = {};
