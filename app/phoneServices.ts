import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { PhonePicker } from '../components/fields/PhonePicker';
import type { Services } from '../hooks/useServices';
import { devicePhotos } from '../lib/photos/photosDevice';
import { devicePdfSharing } from '../lib/report/pdfSharingDevice';
import { createDeviceReminders } from '../lib/routines/remindersDevice';
import { createDeviceDatabase } from '../lib/storage/databaseDevice';
import { deviceSystem } from '../lib/system/systemDevice';
import { readDeviceLocale } from '../lib/text/localeDevice';

/** All but billing, whose native module only index.ts imports. */
export function createPhoneServices(): Omit<Services, 'billing'> {
  return {
    database: createDeviceDatabase(),
    settings: AsyncStorage,
    now: Date.now,
    newId: randomUUID,
    readLocale: readDeviceLocale,
    reminders: createDeviceReminders(),
    photos: devicePhotos,
    pdf: devicePdfSharing,
    system: deviceSystem,
    Picker: PhonePicker,
  };
}
