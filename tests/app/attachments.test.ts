describe('documents', () => void require('./attachments/documents'));
describe('drives', () => void require('./attachments/drives'));
describe('share inbox', () => void require('./attachments/shareInbox'));
describe('share targets', () => void require('./attachments/shareTargets'));
