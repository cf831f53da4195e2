import type { TaskQrFields } from '@gable/domain';
import type { ReactElement } from 'react';

import { TextButton } from '../buttons/TextButton';
import { RowCard } from '../data/Card';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';

interface QrCodePromptProps {
  fields: TaskQrFields;
  onAddTask: () => void;
}

export function QrCodePrompt({ fields, onAddTask }: QrCodePromptProps): ReactElement {
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon="qrcode" tone="accent" />}
        title="QR code"
        subtitle={fields.title ?? fields.notes ?? undefined}
        trailingControl={<TextButton label="Add as task" onPress={onAddTask} />}
      />
    </RowCard>
  );
}
