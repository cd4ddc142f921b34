import { isAllowedLink } from '@kvist/contract/richText';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Sheet, type SheetControlProps } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

/** Adds the scheme that people leave out of a web address, e-mail address or phone number. */
function toHref(address: string): string {
  if (/^[a-z]+:/i.test(address)) return address;
  if (/^\+?[\d\s-]+$/.test(address)) return `tel:${address.replace(/[\s-]/g, '')}`;
  return /^[^/]+@/.test(address) ? `mailto:${address}` : `https://${address}`;
}

interface LinkSheetProps extends SheetControlProps {
  onSubmit: (href: string) => void;
}

export function LinkSheet({ onSubmit, ...sheetProps }: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const [address, setAddress] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitAddress(): void {
    const href = toHref(address.trim());
    setIsInvalid(!isAllowedLink(href));
    if (!isAllowedLink(href)) return;
    setAddress('');
    sheetProps.onClose();
    onSubmit(href);
  }

  return (
    <Sheet
      title={t('richText.formats.link')}
      {...sheetProps}
      footer={<Button label={t('richText.addLink')} onPress={submitAddress} />}
    >
      <TextField
        label={t('richText.linkAddress')}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={submitAddress}
        errorMessage={isInvalid ? t('richText.invalidLink') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Sheet>
  );
}
