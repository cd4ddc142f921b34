import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement, type ReactNode } from 'react';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetControlProps } from './Sheet';
import type { Tone } from '../../theme/tokens';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps extends SheetControlProps {
  title: string;
  /** False entries are skipped, so an action can be conditional. */
  actions: (SheetAction | false)[];
  children?: ReactNode;
}

/** The chosen action runs after the sheet has closed, so that it can open another one. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  const chosenAction = useRef<SheetAction>(undefined);

  function chooseAction(action: SheetAction): void {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    chosenAction.current?.onPress();
    chosenAction.current = undefined;
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      {children}
      <RowGroup>
        {actions
          .filter(action => action !== false)
          .map(action => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              leading={<IconTile icon={action.icon} tone={action.tone} />}
              trailing={null}
              onPress={() => chooseAction(action)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
