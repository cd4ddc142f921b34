import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ACTION_GRADIENT } from '../../theme/tokens';

/** The background of a screen's main action. The parent needs `overflow-hidden`. */
export function GradientFill(): ReactElement {
  return (
    <LinearGradient
      colors={ACTION_GRADIENT}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
