describe('messages', () => void require('./dialogue/messages'));
describe('attendance', () => void require('./dialogue/attendance'));
describe('development talks', () => void require('./dialogue/developmentTalks'));
describe('weekly letters', () => void require('./dialogue/weeklyLetters'));
describe('slow picker', () => void require('./dialogue/slowPicker'));
