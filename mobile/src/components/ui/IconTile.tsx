import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { Appearance } from '../../styles/appearance';
import { RADIUS } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';

interface IconTileProps extends Appearance {
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = 40, isRound = false }: IconTileProps): ReactElement {
  const backgroundColor = useAppTheme().tones[tone].tint;
  const borderRadius = isRound ? RADIUS.round : getTileRadius(size);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

export function getTileRadius(size: number): number {
  return Math.max(RADIUS.card, size / 4);
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
