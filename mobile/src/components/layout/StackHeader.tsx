import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { SPACING } from '../../styles/theme';
import { IconButton, type IconButtonProps } from '../buttons/IconButton';
import { Text } from '../ui/Text';

export interface StackHeaderProps {
  title?: string;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  actions?: IconButtonProps[];
  /** The default goes back. */
  onBack?: () => void;
}

export function StackHeader({
  title,
  isModal = false,
  actions = [],
  onBack,
}: StackHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  title: { flex: 1 },
});
