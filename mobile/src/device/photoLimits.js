// Below 1, the picker also converts HEIC to JPEG and drops the location.
export const QUALITY = 0.8;
export const UNREADABLE = 'That photo could not be read. Try another one.';
