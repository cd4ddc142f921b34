import type { Marks } from '@kvist/contract/assessments';
import type { Criterion } from '@kvist/contract/matrices';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MatrixCell } from './MatrixCell';
import { toggleMark } from '../../utils/marks';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const MIN_COLUMN_WIDTH = 132;

interface MatrixViewProps {
  criteria: Criterion[];
  marks?: Marks;
  previousMarks?: Marks;
  /** Without it the matrix is read-only. */
  onChange?: (marks: Marks) => void;
}

/** Criteria as rows and levels as columns. Where the columns do not fit, the levels are stacked. */
export function MatrixView({
  criteria,
  marks = {},
  previousMarks = {},
  onChange,
}: MatrixViewProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const columnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const hasLabelColumn = criteria.every(({ levels }) => levels.length < columnCount);

  function renderCriterion({ id, text, levels }: Criterion): ReactElement {
    const hasLevelColumns = levels.length <= columnCount;
    return (
      <View key={id} className={clsx('gap-2', hasLabelColumn && 'flex-row items-center')}>
        <AppText variant="label" className={clsx(hasLabelColumn && 'w-1/5')}>
          {text}
        </AppText>
        <View
          className={clsx('gap-1.5', hasLevelColumns && 'flex-row', hasLabelColumn && 'flex-1')}
        >
          {levels.map((levelText, levelIndex) => (
            <MatrixCell
              key={levelIndex}
              label={`${text}, ${t('matrices.level', { number: levelIndex + 1 })}: ${levelText}`}
              levelIndex={levelIndex}
              text={levelText}
              isMarked={marks[id] === levelIndex}
              isPrevious={previousMarks[id] === levelIndex}
              onPress={onChange && (() => onChange(toggleMark(marks, id, levelIndex)))}
              className={clsx(hasLevelColumns && 'flex-1')}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <Card className="p-3.5">
      <View
        className={hasLabelColumn ? 'gap-2' : 'gap-4'}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {criteria.map(renderCriterion)}
      </View>
    </Card>
  );
}
