import type { CalendarDate } from '@/lib/dates';

/** The fields of an ending that the PDF prints. */
export interface PdfEntry {
  title: string;
  author: string | null;
  closingLine: string;
  finishedOn: CalendarDate;
  feelingLabels: string[];
}
