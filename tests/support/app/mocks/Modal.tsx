import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Like React Native's own mock, and also calls onDismiss as iOS does. */
export default function Modal({ visible = true, onDismiss, children }) {
  const handleDismiss = useEffectEvent(() => Platform.OS === 'ios' && onDismiss?.());
  useEffect(() => (visible ? () => void handleDismiss() : undefined), [visible]);
  return visible ? children : null;
}
