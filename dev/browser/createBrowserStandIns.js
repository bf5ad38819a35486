import { enableScreens } from 'react-native-screens';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { browserPrinter } from './browserPrinter';

// A phone draws no focus ring on an input, and lets a vertical swipe on a gesture surface scroll.
// PickerTrigger's cover is only nearly transparent, for Android's screen reader. A browser needs
// no such allowance, and would expose the cover's text as low-contrast content.
const PHONE_CSS = `
  select { opacity: 0 !important; }
  input, textarea, select { outline: none; }
  * { scrollbar-width: none; }
  [style*='touch-action: none'] { touch-action: pan-y !important; }
`;

/** Prepares the page, and returns replacements for the services that need a phone. */
export function createBrowserStandIns() {
  // As on a phone, this takes hidden tabs out of the layout and the focus order.
  enableScreens();
  document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_CSS }));
  return {
    DatePicker: BrowserDatePicker,
    files: browserFiles,
    haptics: { playConfirmation() {} },
    printer: browserPrinter,
  };
}
