describe('sign in', () => void require('./users/signIn'));
describe('e-ID', () => void require('./users/eid'));
describe('admin', () => void require('./users/admin'));
