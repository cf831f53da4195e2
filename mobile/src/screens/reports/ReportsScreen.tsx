import { REPORT_TITLES } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { RowCard } from '../../components/data/Card';
import { Section } from '../../components/data/Section';
import { DownloadDialog } from '../../components/dialogs/DownloadDialog';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ReportRow } from '../../components/reports/ReportRow';
import { TaxYearSheet } from '../../components/reports/TaxYearSheet';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useReports } from '../../hooks/reports/useReports';

export function ReportsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { download, shareReport, shareExport } = useReports();
  const [isYearSheetOpen, setIsYearSheetOpen] = useState(false);

  return (
    <StackScreen title="Reports">
      <ScrollContent>
        <Section title="PDFs to hand over">
          <RowCard>
            <ReportRow
              icon="calculator-variant-outline"
              tone="success"
              title={REPORT_TITLES['tax-year']}
              description="For your accountant. A year’s totals, expenses and receipts."
              onPress={() => setIsYearSheetOpen(true)}
            />
            <ReportRow
              icon="home-plus-outline"
              tone="accent"
              title={REPORT_TITLES['cost-basis']}
              description="For when you sell. The purchase, improvements and receipts."
              onPress={() => shareReport('cost-basis')}
            />
            <ReportRow
              icon="shield-home-outline"
              tone="purple"
              title={REPORT_TITLES.inventory}
              description="For your insurer. Items with photos, serial numbers and prices."
              onPress={() => shareReport('inventory')}
            />
            <ReportRow
              icon="wrench-outline"
              tone="orange"
              title={REPORT_TITLES['service-history']}
              description="For a buyer. Systems, warranties and work done, without costs."
              onPress={() => shareReport('service-history')}
            />
          </RowCard>
        </Section>
        <Section title="Your records">
          <RowCard>
            <ReportRow
              icon="folder-zip-outline"
              tone="info"
              title="Export everything"
              description="Every record, scan and PDF in one ZIP file, with spreadsheets."
              onPress={shareExport}
            />
            <ReportRow
              icon="table-arrow-down"
              tone="warning"
              title="Import a spreadsheet"
              description="Add items, expenses or service history from a CSV file."
              trailingIcon="chevron-right"
              onPress={() => navigation.navigate('CsvImport')}
            />
          </RowCard>
        </Section>
      </ScrollContent>
      {isYearSheetOpen && (
        <TaxYearSheet
          onSelect={(year) => shareReport('tax-year', year)}
          onDismiss={() => setIsYearSheetOpen(false)}
        />
      )}
      <DownloadDialog download={download} />
    </StackScreen>
  );
}
