import type { CalendarDate, Currency, HomeState, TableName } from '@gable/domain';

import type { ReportWriter } from './layout/ReportWriter';
import type { ReportImages } from './reportImages';

export interface ReportContext extends Pick<HomeState, 'home' | 'records'> {
  writer: ReportWriter;
  images: ReportImages;
  currency: Currency;
  today: CalendarDate;
}

export interface Report {
  title: string;
  /** ASCII, for the response header. */
  fileName: string;
  /** The other tables are empty in the context's `records`. */
  tableNames: TableName[];
  /** Draws everything below the title. */
  drawContent: (context: ReportContext) => Promise<void>;
}
