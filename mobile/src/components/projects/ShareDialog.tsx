import { SHARE_LINK_DAYS } from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProjectShare } from '../../hooks/projects/useProjectShare';
import type { Appearance } from '../../styles/appearance';
import { SPACING } from '../../styles/theme';
import { FilledButton } from '../buttons/FilledButton';
import { IconDialog } from '../dialogs/IconDialog';
import { Columns } from '../layout/Columns';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface ShareDialogProps {
  share: ProjectShare;
  onDismiss: () => void;
}

const DISCLOSURES: (Appearance & { text: string })[] = [
  { icon: 'check', tone: 'success', text: 'Title, scope, estimate, date and status' },
  { icon: 'check', tone: 'success', text: 'Linked items and their service history' },
  {
    icon: 'lock-outline',
    tone: 'muted',
    text: 'Your documents, past costs, contractors and address stay private',
  },
];

/** Says what the link will show before it is created. */
export function ShareDialog({ share, onDismiss }: ShareDialogProps): ReactElement {
  const period = share.isLinkActive
    ? `until ${share.expiryDateText}`
    : `for ${SHARE_LINK_DAYS} days`;

  function shareLink(): void {
    onDismiss();
    share.creation.startAction();
  }

  return (
    <IconDialog
      icon="link-variant"
      tone="accent"
      title="What your pro will see"
      message={`Anyone with the link can read this project ${period}.`}
      onDismiss={onDismiss}
    >
      <View style={styles.disclosures}>
        {DISCLOSURES.map(({ icon, tone, text }) => (
          <View key={text} style={styles.disclosure}>
            <Icon name={icon} tone={tone} size={20} />
            <Text variant="detail" style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      </View>
      <Columns>
        <FilledButton variant="secondary" label="Cancel" onPress={onDismiss} />
        <FilledButton label="Share link" onPress={shareLink} />
      </Columns>
    </IconDialog>
  );
}

const styles = StyleSheet.create({
  disclosures: { gap: SPACING.sm },
  disclosure: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
