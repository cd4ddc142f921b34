import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  children: ReactNode;
  isSelected?: boolean;
  className?: string;
}

export function Card({ children, isSelected = false, className }: CardProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card border',
        isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-surface',
        className
      )}
    >
      {children}
    </View>
  );
}
