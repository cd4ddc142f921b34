import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';
import { Spinner } from './Spinner';
import { usePrintMutation } from '../../hooks/print';
import type { PrintDocument } from '../../utils/print/printDocument';

/** A header button that prints a document or shares it as a PDF. */
export function PrintButton({
  loadDocument,
}: {
  loadDocument: () => Promise<PrintDocument>;
}): ReactElement {
  const { t } = useTranslation();
  const printMutation = usePrintMutation(loadDocument);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="h-11 w-11 justify-center">
      {printMutation.isPending ? (
        <Spinner />
      ) : (
        <IconButton
          icon={Printer}
          variant="surface"
          label={t('print.title')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ActionSheet
        title={t('print.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { label: t('print.print'), icon: Printer, onPress: () => printMutation.mutate('print') },
          {
            label: t('print.sharePdf'),
            icon: Share,
            tone: 'accent',
            onPress: () => printMutation.mutate('sharePdf'),
          },
        ]}
      />
    </View>
  );
}
