import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A horizontally scrolling row that extends to the edges of a parent with 16 px padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
