import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { TextButton, type TextButtonProps } from '../buttons/TextButton';
import { FormScrollView } from '../form/FormScrollView';
import { Screen } from '../layout/Screen';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

interface AuthCardScreenProps {
  title: string;
  subtitle: string;
  /** The line under the card, such as "New here?" and its link. */
  prompt: string;
  promptAction: TextButtonProps;
  children: ReactNode;
}

/** The logo over a centred card. */
export function AuthCardScreen({
  title,
  subtitle,
  prompt,
  promptAction,
  children,
}: AuthCardScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <FormScrollView isCentered>
        <View style={styles.heading}>
          <Logo size={80} />
          <Text role="heading" variant="display" isCentered maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text tone="muted" isCentered>
            {subtitle}
          </Text>
        </View>
        <View style={styles.card}>{children}</View>
        <View style={styles.prompt}>
          <Text variant="detail" tone="muted">
            {prompt}
          </Text>
          <TextButton {...promptAction} />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  card: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
}));
