import { createHeading, createRichText } from '@kvist/contract/richText';

import { mergeTextFields } from '../../src/utils/conflicts';
import { omitUnansweredQuestions } from '../../src/utils/plans';

/** A line that ends with a question mark becomes a heading. */
function createBody(...lines) {
  const content = lines.flatMap(line =>
    line.endsWith('?') ? createHeading(line) : createRichText(line).content
  );
  return { type: 'doc', content };
}

test("merges each colleague's text under the heading where it was written", () => {
  const remote = { body: createBody('Var?', 'Omar', 'Hur?', 'Gemensamt') };
  const local = { body: createBody('Var?', 'Sara', 'Hur?', 'Gemensamt') };

  expect(mergeTextFields(remote, local).body).toEqual(
    createBody('Var?', 'Omar', 'Sara', 'Hur?', 'Gemensamt')
  );
});

test("omits the template's unanswered questions and keeps the author's own headings", () => {
  const body = createBody('Egen?', 'Var?', '', 'Vart?', 'Till skogen', 'Hur?', '');

  expect(omitUnansweredQuestions(body, ['Var?', 'Vart?', 'Hur?'])).toEqual(
    createBody('Egen?', 'Vart?', 'Till skogen')
  );
});
