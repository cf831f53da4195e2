import type { ReactElement } from 'react';
import { Image } from 'react-native';

import logoImage from '../../../assets/logo.png';

export function Logo({ size }: { size: number }): ReactElement {
  return <Image source={logoImage} alt="" aria-hidden style={{ width: size, height: size }} />;
}
