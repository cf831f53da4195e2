import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';
import { TextButton } from '../buttons/TextButton';

interface ForgotPasswordButtonProps {
  isPending: boolean;
  onPress: () => void;
}

/** Sits under a password field. */
export function ForgotPasswordButton({
  isPending,
  onPress,
}: ForgotPasswordButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      {isPending && <ActivityIndicator color={colors.primary} aria-label="Sending a code" />}
      <TextButton label="Forgot password?" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginVertical: -SPACING.md,
  },
});
