import type { Photos } from '../photos/photos';
import type { PdfSharing } from '../report/pdfSharing';
import { refreshReminders } from '../routines/refreshReminders';
import type { Reminders } from '../routines/reminders';
import { emptyWriteAheadLog, type Storage } from '../storage/database';
import { listChildren } from './childrenDb';

type EraseServices = Storage & { photos: Photos; pdf: PdfSharing; reminders: Reminders };

/**
 * Removes what lies outside the tables and belongs to no remaining child. It runs after a deletion,
 * and at each launch in case that was cut short. One step's failure does not stop the others.
 */
export async function eraseLeftovers(services: EraseServices): Promise<void> {
  const childIds = (await listChildren(services.database)).map((child) => child.id);
  const outcomes = await Promise.allSettled([
    emptyWriteAheadLog(services.database),
    services.photos.sweep(childIds),
    services.pdf.sweep(),
    services.reminders.dismissExcept(childIds),
    refreshReminders(services),
  ]);
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}
