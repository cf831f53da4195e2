import {
  describeHome,
  formatCount,
  formatDistance,
  type HomeState,
  joinParts,
  listLiveRecords,
  PROPERTY_TYPE_LABELS,
} from '@gable/domain';
import type { ReactElement } from 'react';

import { DueTaskBadges } from './DueTaskBadges';
import { useAccountState } from '../../hooks/core/contexts';
import { getHomeAppearance } from '../../styles/appearance';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';
import { TextBadge } from '../ui/TextBadge';

interface HomeRowProps {
  homeState: HomeState;
  onPress: () => void;
}

function summarizeHome({ home, records }: HomeState): string {
  if (home.propertyType === null) {
    return joinParts([
      describeHome({ ...home, model: home.model === home.name ? null : home.model }),
      home.odometer !== null && formatDistance(home.odometer, home),
    ]);
  }
  const unitCount = home.propertyType === 'multifamily' ? listLiveRecords(records.units).length : 0;
  return joinParts([
    unitCount > 0 ? formatCount(unitCount, 'unit') : PROPERTY_TYPE_LABELS[home.propertyType],
    joinParts([home.city, home.region], ', '),
  ]);
}

export function HomeRow({ homeState, onPress }: HomeRowProps): ReactElement {
  const { home } = homeState;
  const isOwner = useAccountState(({ profile }) => profile.id === home.ownerId);
  return (
    <ListRow
      leading={<IconTile {...getHomeAppearance(home)} />}
      title={home.name}
      subtitle={summarizeHome(homeState)}
      value={
        isOwner ? (
          <TextBadge label="Owner" tone="accent" />
        ) : (
          <TextBadge label="Member" tone="muted" />
        )
      }
      onPress={onPress}
    >
      <DueTaskBadges homeState={homeState} />
    </ListRow>
  );
}
