import packageJson from '../package.json';
import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { getLocale } from './locale';
import { openRepository } from './openRepository';
import { printer } from './printer';

export const deviceServices = {
  appVersion: packageJson.version,
  clock,
  DatePicker,
  files,
  getLocale,
  haptics,
  openRepository,
  printer,
};
