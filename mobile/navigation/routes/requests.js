export const inTabs = {};

export const overTabs = {};
