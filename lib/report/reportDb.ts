import { listEntriesOfTypes } from '../entries/entriesDb';
import { datesBehindRange } from '../insights/log';
import type { Sql } from '../storage/database';
import { buildReport, type Report, type ReportContext } from './report';
import type { ReportRequest } from './reportRequest';

/** A section that is left out is never even read. */
export async function loadReport(
  sql: Sql,
  request: ReportRequest,
  context: ReportContext,
): Promise<Report> {
  const entries = await listEntriesOfTypes(
    sql,
    context.child.id,
    datesBehindRange(request),
    request.sections,
  );
  return buildReport(entries, request, context);
}
