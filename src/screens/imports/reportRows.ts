import type { ReportEntry } from '../../api/imports';

export type ReportRow =
  | { kind: 'header'; title: string; detail: string }
  | { kind: 'entry'; entry: ReportEntry; isFirst: boolean; isLast: boolean };

export function isOverPlanLimit({ reasonCode }: ReportEntry): boolean {
  return reasonCode === 'item_limit_reached';
}

/** What needs the user's attention comes first. */
const SECTIONS: {
  title: string;
  detail?: string;
  hasEntry(entry: ReportEntry): boolean;
}[] = [
  { title: 'Failed', hasEntry: entry => entry.status === 'failed' },
  {
    title: 'Skipped',
    hasEntry: entry => entry.status === 'skipped' && !isOverPlanLimit(entry),
  },
  {
    title: 'Skipped',
    detail: 'Plan limit reached',
    hasEntry: entry => entry.status === 'skipped' && isOverPlanLimit(entry),
  },
  {
    title: 'Imported with changes',
    hasEntry: entry => entry.status === 'imported' && Boolean(entry.reason),
  },
  {
    title: 'Imported',
    hasEntry: entry => entry.status === 'imported' && !entry.reason,
  },
];

export function createReportRows(report: ReportEntry[]): ReportRow[] {
  return SECTIONS.flatMap(({ title, detail, hasEntry }) => {
    const entries = report.filter(hasEntry);
    const header: ReportRow = {
      kind: 'header',
      title,
      detail: detail ?? entries.length.toLocaleString('en-US'),
    };
    const rows = entries.map((entry, index): ReportRow => ({
      kind: 'entry',
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    }));
    return entries.length > 0 ? [header, ...rows] : [];
  });
}
