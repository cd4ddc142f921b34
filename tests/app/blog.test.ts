describe('editor', () => void require('./blog/editor'));
describe('reading', () => void require('./blog/reading'));
describe('conflicts', () => void require('./blog/conflicts'));
