import { parseGoalLines } from '../../src/utils/goals';

test('drops list markers, empty lines and repeats', () => {
  expect(parseGoalLines('• Duka\r\n\r\n2. Diska\n- Sopa\nDuka')).toEqual(['Duka', 'Diska', 'Sopa']);
});

test('keeps a number that belongs to the goal', () => {
  expect(parseGoalLines('10-kompisar\n2.5 som decimaltal\n-5 på tallinjen')).toEqual([
    '10-kompisar',
    '2.5 som decimaltal',
    '-5 på tallinjen',
  ]);
});
