import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { getLocale } from './locale';
import { openRepository } from './openRepository';

export const deviceServices = { clock, DatePicker, getLocale, haptics, openRepository };
