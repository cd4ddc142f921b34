import { screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { waitForItems } from '../../support/app/assignmentActions';
import { fillField, openTab, pressControl, renderSignedInApp } from '../../support/app/renderApp';
import {
  buildCriterion,
  buildMarks,
  insertAssessment,
  insertMatrix,
} from '../../support/factories/assessments';

let fixture, schoolTeacher, student;

beforeEach(async () => {
  fixture = await createFixture();
  ({ schoolTeacher, student } = fixture);
});

async function openMatrices() {
  await renderSignedInApp(schoolTeacher);
  await pressControl('Matrices');
}

async function openStudent() {
  await renderSignedInApp(schoolTeacher);
  await openTab('Students');
  await pressControl(/Hugo Dahl/);
}

describe('the matrix editor', () => {
  async function editMatrix(criteria) {
    await insertMatrix(fixture, { criteria });
    await openMatrices();
    await pressControl(/^NO/);
    await pressControl('Actions for NO');
    await pressControl('Edit');
  }

  test('creates a criterion with four levels', async () => {
    const levels = ['Ett', 'Två', 'Tre', 'Fyra'];
    await openMatrices();
    await pressControl('Create matrix');
    await pressControl('Music', 'radio');
    await fillField('Criterion 1', 'Sjunga');
    await pressControl('Add level');
    for (const [index, text] of levels.entries()) await fillField(`Level ${index + 1}`, text);

    await pressControl('Save');

    await waitForItems(schoolTeacher, '/matrices', [
      { subject: 'Music', criteria: [{ text: 'Sjunga', levels }] },
    ]);
  });

  test('removes a level from the middle', async () => {
    await editMatrix([buildCriterion('A', 4)]);

    await pressControl('Remove level 2');

    expect(screen.getByLabelText('Level 2')).toHaveDisplayValue('A 3');
    await pressControl('Save');
    await waitForItems(schoolTeacher, '/matrices', [
      { criteria: [{ levels: ['A 1', 'A 3', 'A 4'] }] },
    ]);
  });

  test('reorders criteria that have different level counts', async () => {
    const [first, second] = [buildCriterion('A', 5), buildCriterion('B', 3)];
    await editMatrix([first, second]);

    await pressControl('Actions for Criterion 2');
    await pressControl('Move up');
    await pressControl('Save');

    await waitForItems(schoolTeacher, '/matrices', [{ criteria: [second, first] }]);
  });
});

test('leaves a cleared mark out of a formative assessment', async () => {
  const matrix = await insertMatrix(fixture);
  await openStudent();
  await pressControl('New assessment');
  await pressControl(/^NO/, 'radio');
  await pressControl(/^Begrepp, Level 3/, 'checkbox');
  await pressControl(/^Samband, Level 1/, 'checkbox');
  await pressControl(/^Samband, Level 1/, 'checkbox');

  await pressControl('Save assessment');

  const [{ marks }] = await waitForItems(student, '/assessments', [{ isFormative: true }]);
  expect(marks).toEqual(buildMarks(matrix, [2]));
});

test('corrects an assessment', async () => {
  const matrix = await insertMatrix(fixture);
  await insertAssessment(fixture, matrix, { marks: buildMarks(matrix, [0]) });
  await openStudent();
  await pressControl('Actions for Assessment');
  await pressControl('Correct the assessment');
  await pressControl(/^Begrepp, Level 2/, 'checkbox');

  await pressControl('Save changes');

  await waitForItems(student, '/assessments', [{ marks: buildMarks(matrix, [1]) }]);
});

test('assesses one criterion across the class', async () => {
  const matrix = await insertMatrix(fixture, { criteria: [buildCriterion('Begrepp')] });
  await openMatrices();
  await pressControl(/^NO/);
  await pressControl('Overview of 6B', 'radio');
  await pressControl('Assess the class');
  await pressControl('Hugo Dahl, Level 1', 'checkbox');
  await pressControl('Saga Ågren, Level 3', 'checkbox');

  await pressControl('Save for 2 students');

  await waitForItems(student, '/assessments', [{ marks: buildMarks(matrix, [0]) }]);
  await waitForItems(fixture.classmate, '/assessments', [{ marks: buildMarks(matrix, [2]) }]);
});
