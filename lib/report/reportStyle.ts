import { markup, type Markup } from './markup';
import { PAGE_MARGIN, type Paper } from './pdfSharing';

/** Black, white and gray only, so that it survives a clinic's printer. */
export function reportStyle({ width, height }: Paper): Markup {
  return markup`<style>
    @page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN}pt; }
    body { margin: 0; color: #111; font: 9pt/1.3 -apple-system, Roboto, Helvetica, sans-serif; }
    h1 { margin: 0; font-size: 15pt; overflow-wrap: anywhere; }
    h2 { margin: 10pt 0 3pt; font-size: 11pt; break-after: avoid; }
    p { margin: 2pt 0; }
    header { padding-bottom: 4pt; border-bottom: 1.5pt solid #111; }
    svg { display: block; width: 100%; font-size: 9px; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    thead th { border-bottom: 1pt solid #111; }
    tr { break-inside: avoid; page-break-inside: avoid; }
    th, td {
      padding: 1.5pt 6pt 1.5pt 0; border-bottom: 0.5pt solid #bbb; text-align: left;
      vertical-align: top; white-space: pre-wrap; overflow-wrap: anywhere;
    }
    .first-page { font-size: 8.5pt; line-height: 1.2; break-after: page; page-break-after: always; }
    .first-page h2 { margin-top: 8pt; }
    .coverage { display: grid; grid-template-columns: repeat(3, auto); gap: 2pt 8pt; }
    .coverage b { margin-right: 4pt; }
    .figures th { width: 18%; }
    .first-page .name { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
    .notes { margin-top: 10pt; padding: 4pt 8pt; border: 0.75pt solid #111; break-inside: avoid; }
    .quiet { color: #555; }
  </style>`;
}
