import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deleteIfPresent } from '../storage/filesDevice';
import { MINUTE } from '../time/loggedTime';
import { PAGE_MARGIN, type PdfSharing } from './pdfSharing';

/** Where expo-print writes. */
const PRINT_FOLDER = 'Print';
/** On Android, the receiving app may read the file after the share sheet has closed. */
const ANDROID_READING_TIME = 3 * MINUTE;

/** iOS takes its margins from here, and Android from the page's own style. */
const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

export const devicePdfSharing: PdfSharing = {
  share: async ({ html, fileName, paper }) => {
    // Without `textZoom`, Android prints at the phone's font size and page 1 can spill over.
    const { uri } = await printToFileAsync({ html, ...paper, margins, textZoom: 100 });
    const printed = new File(uri);
    // A folder of its own, so that a delayed deletion never takes a newer PDF of the same name.
    const folder = new Directory(Paths.cache, PRINT_FOLDER, `${printed.name}-shared`);
    let isBeingRead = false;
    try {
      const named = new File(folder, fileName);
      folder.create({ intermediates: true });
      await printed.copy(named);
      await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
      isBeingRead = Platform.OS === 'android';
    } finally {
      deleteIfPresent(printed);
      if (isBeingRead) setTimeout(() => deleteIfPresent(folder), ANDROID_READING_TIME);
      else deleteIfPresent(folder);
    }
  },
  sweep: async () => deleteIfPresent(new Directory(Paths.cache, PRINT_FOLDER)),
};
