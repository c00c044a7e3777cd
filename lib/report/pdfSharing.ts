/** In points, 72 to the inch. */
export type Paper = { width: number; height: number };

export const PAGE_MARGIN = 36;

const LETTER: Paper = { width: 612, height: 792 };
const A4: Paper = { width: 595, height: 842 };
const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PR',
  'PH',
  'CL',
  'CO',
  'CR',
  'GT',
  'NI',
  'PA',
  'SV',
  'VE',
  'BZ',
];

export type PdfDocument = { html: string; fileName: string; paper: Paper };

export type PdfSharing = {
  /** Prints to a temporary file, opens the share sheet, and deletes the file whatever happens. */
  share: (document: PdfDocument) => Promise<void>;
  /** Removes any temporary file that is left. */
  sweep: () => Promise<void>;
};

export function paperFor(region: string | null): Paper {
  return region !== null && LETTER_REGIONS.includes(region) ? LETTER : A4;
}
