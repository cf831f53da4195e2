import {
  filterExpenses,
  formatAmount,
  formatCount,
  getYear,
  joinParts,
  listExpenseYears,
  REPORT_TITLES,
  type ReportName,
  sumExpenses,
} from '@gable/domain';
import { useMemo } from 'react';

import { type FileDownload, useFileDownload } from '../core/useFileDownload';
import { useCurrency, useHome, useRecords } from '../core/useOpenHome';
import { useToday } from '../core/useToday';

interface Reports {
  download: FileDownload;
  /** `year` is for the tax-year report. */
  shareReport: (name: ReportName, year?: number) => void;
  shareExport: () => void;
}

export function useReports(): Reports {
  const home = useHome();
  const today = useToday();
  const download = useFileDownload();

  return {
    download,
    shareReport: (name, year) =>
      download.startDownload({
        title: 'Making your report',
        path: `/homes/${home.id}/reports/${name}`,
        query: year === undefined ? { today } : { today, year: String(year) },
        fileName: `${joinParts([REPORT_TITLES[name], year?.toString()], ' ')} - ${home.name}.pdf`,
      }),
    shareExport: () =>
      download.startDownload({
        title: 'Exporting everything',
        path: `/homes/${home.id}/export`,
        fileName: `Gable export ${today} - ${home.name}.zip`,
        mimeType: 'application/zip',
      }),
  };
}

/** The years that have expenses, latest first, or else the current year. */
export function useTaxYears(): { year: number; summary: string }[] {
  const expenses = useRecords('expenses');
  const currency = useCurrency();
  const currentYear = getYear(useToday());

  return useMemo(() => {
    const years = expenses.length > 0 ? listExpenseYears(expenses) : [currentYear];
    return years.map((year) => {
      const yearExpenses = filterExpenses(expenses, { year });
      const totalText = formatAmount(sumExpenses(yearExpenses), currency);
      return { year, summary: joinParts([formatCount(yearExpenses.length, 'expense'), totalText]) };
    });
  }, [currency, currentYear, expenses]);
}
