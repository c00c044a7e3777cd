import { createContext, useContext, type ComponentType } from 'react';
import type { Photos } from '../lib/photos/photos';
import type { PdfSharing } from '../lib/report/pdfSharing';
import type { Reminders } from '../lib/routines/reminders';
import type { Storage } from '../lib/storage/database';
import type { SettingsStore } from '../lib/storage/settings';
import type { Billing } from '../lib/subscription/billing';
import type { System } from '../lib/system/system';
import type { Locale } from '../lib/text/locale';

export type PickerProps = {
  mode: 'date' | 'time';
  /** The field's spoken name. */
  label: string;
  /** What the field shows. */
  text: string;
  /** YYYY-MM-DD or HH:mm, by mode. */
  value: string | null;
  onChange: (value: string) => void;
};

/** Everything outside the app's own code. The phone, the dev entry and the tests each hand in theirs. */
export type Services = Storage & {
  settings: SettingsStore;
  readLocale: () => Locale;
  billing: Billing;
  reminders: Reminders;
  photos: Photos;
  pdf: PdfSharing;
  system: System;
  Picker: ComponentType<PickerProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside App');
  return services;
}
