import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { useMatrixOptions } from '../../hooks/matrixOptions';
import { useOpenScreen } from '../../hooks/navigation';

/** Asks for a matrix, then opens a formative assessment of the student. */
export function NewAssessmentRow({
  studentId,
  groupId,
}: {
  studentId: string;
  groupId: string;
}): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { options } = useMatrixOptions(null);
  const [isOpen, setIsOpen] = useState(false);

  function openMatrixEditor(): void {
    setIsOpen(false);
    openScreen('MatrixEditor');
  }

  return (
    <>
      <ListRow
        title={t('assessments.new')}
        leading={<IconTile icon={PenLine} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('matrices.select')}
        options={options}
        value={null}
        onChange={matrixId => openScreen('AssessmentEditor', { groupId, studentId, matrixId })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Button
          variant="outline"
          icon={Plus}
          label={t('matrices.new')}
          onPress={openMatrixEditor}
        />
      </OptionSheet>
    </>
  );
}
