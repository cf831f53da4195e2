import { countDaysBetween, EXPIRY_NOTICE_DAYS, formatCount, formatShortDate } from '@gable/domain';
import type { ReactElement } from 'react';

import { useToday } from '../../hooks/core/useToday';
import { type Expiration, useExpirations } from '../../hooks/dashboard/useExpirations';
import { EmptyRow } from '../data/EmptyRow';
import { ExpandableRows } from '../data/ExpandableRows';
import { ListRow } from '../data/ListRow';
import { UrgencyBand } from '../data/UrgencyBand';
import { IconTile } from '../ui/IconTile';
import { TextBadge } from '../ui/TextBadge';

export function ExpirationCard(): ReactElement {
  const expirations = useExpirations();
  if (expirations.length === 0) {
    return (
      <EmptyRow
        icon="shield-check-outline"
        tone="warning"
        title="No warranties ending soon"
        message={`Warranties and policies show up here ${EXPIRY_NOTICE_DAYS} days before they end.`}
      />
    );
  }
  const hasInsurance = expirations.some((expiration) => expiration.isInsurance);
  const title = hasInsurance ? 'Coverage ending' : 'Warranties ending';
  return (
    <ExpandableRows
      header={<UrgencyBand title={title} count={expirations.length} tone="warning" />}
      rows={expirations}
      renderRow={(expiration) => <ExpirationRow {...expiration} />}
    />
  );
}

function ExpirationRow({ name, endDate, appearance, openRecord }: Expiration): ReactElement {
  const today = useToday();
  const dayCount = countDaysBetween(today, endDate);
  return (
    <ListRow
      leading={<IconTile {...appearance} />}
      title={name}
      subtitle={`Ends ${formatShortDate(endDate, today)}`}
      value={
        <TextBadge tone="warning" label={dayCount === 0 ? 'Today' : formatCount(dayCount, 'day')} />
      }
      onPress={openRecord}
    />
  );
}
