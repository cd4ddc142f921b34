import type { PublicationStatus } from '@kvist/contract/common';
import type { LucideIcon } from 'lucide-react-native';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

interface PublishButtonsProps {
  isPublished: boolean;
  /** Replaces the main button's Publish or Save changes. */
  label?: string;
  icon?: LucideIcon;
  onSubmit: (status: PublicationStatus) => Promise<void>;
}

/** An editor's footer. A published record cannot become a draft again. */
export function PublishButtons({
  isPublished,
  label,
  icon = Send,
  onSubmit,
}: PublishButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!isPublished && (
        <Button
          variant="outline"
          label={t('common.saveDraft')}
          onPress={() => onSubmit('draft')}
          className="grow"
        />
      )}
      <Button
        icon={icon}
        label={label ?? t(isPublished ? 'common.saveChanges' : 'common.publish')}
        onPress={() => onSubmit('published')}
        className="grow-[6]"
      />
    </>
  );
}
