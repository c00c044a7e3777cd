import { entryTables } from './entryTables';
import { firstPage } from './firstPage';
import { markup } from './markup';
import { paperFor, type PdfDocument } from './pdfSharing';
import type { Report } from './report';
import { reportFileName } from './reportRequest';
import { reportStyle } from './reportStyle';

export function reportDocument(report: Report): PdfDocument {
  const paper = paperFor(report.locale.region);
  // A real web view prints this. The policy keeps it from loading anything, whatever it holds.
  const { html } = markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>Daylark summary</title>
        ${reportStyle(paper)}
      </head>
      <body>${firstPage(report)}${entryTables(report)}</body>
    </html>`;
  return { html, paper, fileName: reportFileName(report.child.name, report.range) };
}
