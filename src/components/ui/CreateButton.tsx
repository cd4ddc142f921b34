import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';

interface CreateButtonProps {
  label: string;
  onPress: () => void;
}

/** The floating plus of a list. `QueryList` leaves room for it. */
export function CreateButton({ label, onPress }: CreateButtonProps): ReactElement {
  return (
    <View
      className="absolute bottom-4 right-4 rounded-full"
      style={{ boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' }}
    >
      <IconButton icon={Plus} label={label} onPress={onPress} variant="primary" size="large" />
    </View>
  );
}
