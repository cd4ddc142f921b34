describe('preschool', () => void require('./plans/preschool'));
describe('school', () => void require('./plans/school'));
