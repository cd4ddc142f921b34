import type { Matrix } from '@kvist/contract/matrices';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatrixOptions } from '../../hooks/matrixOptions';
import { SelectRow } from '../ui/SelectRow';

const NO_MATRIX = '';

interface MatrixPickerProps {
  matrixId: string | null;
  onChange: (matrix: Matrix | undefined) => void;
}

/** A row, for a `RowGroup`, that selects one of the school's matrices or none. */
export function MatrixPicker({ matrixId, onChange }: MatrixPickerProps): ReactElement {
  const { t } = useTranslation();
  const { matrices, options } = useMatrixOptions(matrixId);
  return (
    <SelectRow
      title={t('matrices.matrix')}
      icon={Table}
      options={[{ value: NO_MATRIX, label: t('matrices.none') }, ...options]}
      value={matrixId ?? NO_MATRIX}
      onChange={selectedId => onChange(matrices.find(({ id }) => id === selectedId))}
    />
  );
}
