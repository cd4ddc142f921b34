describe('entries', () => void require('./learningLog/entries'));
describe('child mode', () => void require('./learningLog/childMode'));
describe('download', () => void require('./learningLog/download'));
