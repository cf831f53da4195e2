import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface CameraControlsProps {
  isReady: boolean;
  isBusy: boolean;
  isTorchOn: boolean;
  /** Without it there is no shutter. */
  onCapture?: () => void;
  onOpenLibrary: () => void;
  onToggleTorch: () => void;
}

export function CameraControls({
  isReady,
  isBusy,
  isTorchOn,
  onCapture,
  onOpenLibrary,
  onToggleTorch,
}: CameraControlsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Touchable aria-label="Choose from library" onPress={onOpenLibrary} style={styles.sideButton}>
        <Icon name="image-outline" size={26} color={colors.text} />
      </Touchable>
      {onCapture && (
        <Touchable
          aria-label="Take photo"
          aria-busy={isBusy}
          disabled={!isReady || isBusy}
          onPress={onCapture}
          style={[styles.shutterRing, !isReady && styles.disabled]}
        >
          <View style={styles.shutter}>
            {isBusy && <ActivityIndicator color={colors.background} aria-hidden />}
          </View>
        </Touchable>
      )}
      <Touchable
        role="switch"
        aria-label="Flashlight"
        aria-checked={isTorchOn}
        onPress={onToggleTorch}
        style={[styles.sideButton, isTorchOn && styles.activeButton]}
      >
        <Icon
          name={isTorchOn ? 'flashlight' : 'flashlight-off'}
          size={26}
          color={isTorchOn ? colors.background : colors.text}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  sideButton: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: tones.muted.tint,
  },
  activeButton: { backgroundColor: tones.warning.text },
  shutterRing: {
    width: 76,
    height: 76,
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: colors.text,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
  disabled: { opacity: 0.45 },
}));
