describe('delivery', () => void require('./notifications/delivery'));
describe('links', () => void require('./notifications/links'));
