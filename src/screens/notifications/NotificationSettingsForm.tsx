import type { School } from '@kvist/contract/auth';
import {
  notificationCategorySchema,
  type NotificationCategory,
  type NotificationSettings,
} from '@kvist/contract/notifications';
import { isStaffRole } from '@kvist/contract/roles';
import { xor } from 'es-toolkit/array';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '../../components/ui/DateTimeRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSaveNotificationSettingsMutation } from '../../hooks/notifications';
import { useScope } from '../../hooks/scope';

const DEFAULT_QUIET_HOURS = { start: '21:00', end: '07:00' };

function isCategoryUsed(category: NotificationCategory, { kind, roles }: School): boolean {
  if (category === 'blog') return kind === 'preschool';
  if (category === 'schoolWork') return kind === 'school';
  return category !== 'attendance' || roles.some(isStaffRole);
}

export function NotificationSettingsForm({
  savedSettings,
}: {
  savedSettings: NotificationSettings;
}): ReactElement {
  const { t } = useTranslation();
  const { schools } = useScope();
  const mutation = useSaveNotificationSettingsMutation();
  // A switch moves at once, and moves back if the save fails.
  const settings = mutation.isPending || mutation.isSuccess ? mutation.variables : savedSettings;
  const { disabledCategories, quietHours } = settings;
  const saveChanges = (changes: Partial<NotificationSettings>): void =>
    mutation.mutate({ ...settings, ...changes });
  const categories = notificationCategorySchema.options.filter(category =>
    schools.some(school => isCategoryUsed(category, school))
  );

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Moon}
          label={t('notifications.quietHours')}
          description={t('notifications.quietHoursHint')}
          value={quietHours !== null}
          onChange={isOn => saveChanges({ quietHours: isOn ? DEFAULT_QUIET_HOURS : null })}
        />
        {quietHours &&
          (['start', 'end'] as const).map(field => (
            <DateTimeRow
              key={field}
              mode="time"
              title={t(`notifications.quiet.${field}`)}
              value={quietHours[field]}
              onChange={time => saveChanges({ quietHours: { ...quietHours, [field]: time } })}
            />
          ))}
      </RowGroup>
      <Section title={t('notifications.categoriesTitle')}>
        <RowGroup>
          {categories.map(category => (
            <SwitchRow
              key={category}
              label={t(`notifications.categories.${category}`)}
              value={!disabledCategories.includes(category)}
              onChange={() =>
                saveChanges({ disabledCategories: xor(disabledCategories, [category]) })
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
