import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import { getFirstName } from '../../utils/names';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { CountBadge } from '../ui/CountBadge';

/** A guardian's children in all schools. Picking one also sets the active school. */
export function ChildSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const { preferencesStore } = useUserRuntime();
  const { children, child: activeChild } = useScope();
  if (children.length < 2) return null;
  return (
    <View className="w-full max-w-[820px] self-center px-4 pb-3">
      <ChipRow>
        {children.map(child => (
          <Chip
            key={`${child.id} ${child.schoolId}`}
            label={getFirstName(child.displayName)}
            leading={<Avatar name={child.displayName} size="small" />}
            trailing={
              child.unreadMessageCount > 0 && (
                <View
                  role="img"
                  aria-label={t('common.unreadCount', { count: child.unreadMessageCount })}
                >
                  <CountBadge count={child.unreadMessageCount} />
                </View>
              )
            }
            isSelected={child === activeChild}
            onPress={() =>
              preferencesStore.setState({
                childId: child.id,
                schoolId: child.schoolId,
                role: 'parent',
              })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}
