describe('assignment editor', () => void require('./schoolWork/assignmentEditor'));
describe('submission editor', () => void require('./schoolWork/submissionEditor'));
describe('submission review', () => void require('./schoolWork/submissionReview'));
describe('assessments', () => void require('./schoolWork/assessments'));
describe('homework', () => void require('./schoolWork/homework'));
