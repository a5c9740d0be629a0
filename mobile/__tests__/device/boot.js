import {phone} from '../../../tests/doubles/phone';

export {phone};

export const BOTH = ['ios', 'android'];

/** A new phone with no app running. Whatever is required next loads as on that phone. */
export function boot(os, settings) {
  phone.reset({os, ...settings});
  phone.kill();
}

/** Testing Library, bound to the React of the app that is running now. */
export const testingLibrary = () => require('@testing-library/react-native/pure');
