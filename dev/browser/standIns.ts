import type { Services } from '../../hooks/useServices';
import type { PdfSharing } from '../../lib/report/pdfSharing';
import type { Permission, Reminders } from '../../lib/routines/reminders';
import type { System } from '../../lib/system/system';
import { BrowserPicker } from './BrowserPicker';
import { browserPhotos } from './browserPhotos';

/** Only what a browser lacks. The database, the settings and the photo picker are the real ones. */
export function createBrowserStandIns(
  system: System,
): Pick<Services, 'Picker' | 'photos' | 'pdf' | 'reminders' | 'system'> {
  return {
    Picker: BrowserPicker,
    photos: browserPhotos,
    pdf: pdfInNewTab,
    reminders: createSilentReminders(),
    system: {
      ...system,
      vibrate: nothing,
      openSettings: explainPhoneOnly,
      openSubscriptions: explainPhoneOnly,
    },
  };
}

/** Opens the pages in a tab, from which the browser can print them. */
const pdfInNewTab: PdfSharing = {
  share: async ({ html }) => {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
  sweep: nothing,
};

/** Asks for permission, so that both answers can be tried, and delivers nothing. */
function createSilentReminders(): Reminders {
  let permission: Permission = 'notAsked';
  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      permission = window.confirm('Allow Daylark to send notifications?') ? 'granted' : 'denied';
      return permission;
    },
    schedule: nothing,
    cancel: nothing,
    dismissExcept: nothing,
    onTap: () => () => undefined,
  };
}

async function nothing(): Promise<void> {}

async function explainPhoneOnly(): Promise<void> {
  window.alert('On a phone, this opens the system’s own page.');
}
