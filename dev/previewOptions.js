import { Platform } from 'react-native';

/**
 * The preview URL's query parameters, which browser tests and screenshots use to set up a state:
 *   dataset  a key of DATASETS, loaded when the database has no settings yet
 *   today    a date that replaces the clock's
 *   fault    'open' or 'newerSchema', to fail at start-up
 *   bar      'off', to hide the sample data bar
 */
export const previewOptions =
  Platform.OS === 'web' ? Object.fromEntries(new URLSearchParams(window.location.search)) : {};
