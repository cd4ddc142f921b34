describe('home', () => void require('./navigation/home'));
describe('search', () => void require('./navigation/search'));
describe('several groups', () => void require('./navigation/severalGroups'));
describe('budgets', () => void require('./navigation/budgets'));
