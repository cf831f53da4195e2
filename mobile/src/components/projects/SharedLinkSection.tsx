import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import type { ProjectShare } from '../../hooks/projects/useProjectShare';
import { TextButton } from '../buttons/TextButton';
import { RowCard } from '../data/Card';
import { EmptyRow } from '../data/EmptyRow';
import { ListRow } from '../data/ListRow';
import { Section } from '../data/Section';
import { IconTile } from '../ui/IconTile';

export function SharedLinkSection({ share }: { share: ProjectShare }): ReactElement | null {
  const { isLinkActive, expiryDateText, revocation, confirmRevocation } = share;
  if (expiryDateText === null) return null;

  return (
    <Section title="Shared link">
      {isLinkActive ? (
        <RowCard>
          <ListRow
            leading={<IconTile icon="link-variant" tone="success" />}
            title={`Active until ${expiryDateText}`}
            subtitle="Project and service history only"
            trailingControl={
              revocation.isPending ? (
                <ActivityIndicator aria-label="Revoking" />
              ) : (
                <TextButton tone="danger" label="Revoke" onPress={confirmRevocation} />
              )
            }
          />
        </RowCard>
      ) : (
        <EmptyRow
          icon="link-variant-off"
          title={`Expired ${expiryDateText}`}
          message="Share again to send a new link."
        />
      )}
    </Section>
  );
}
