import { buildEntitlement } from '../../../test/fixtures/build-entitlement';
import { getSubscriptionStatus, isCacheTrusted } from './entitlement.model';

const MARCH_1 = '2027-03-01T00:00:00.000Z';

describe('isCacheTrusted', () => {
  describe.each([
    ['expiresAt', { expiresAt: MARCH_1 }],
    ['lastCheckedAt, when there is no expiry', { expiresAt: null, lastCheckedAt: MARCH_1 }],
  ])('ends 24 hours after %s', (_field, overrides) => {
    it.each([
      ['2027-03-02T00:00:00.000Z', true],
      ['2027-03-02T00:00:00.001Z', false],
    ])('at %s it is %s', (now, isTrusted) => {
      expect(isCacheTrusted(buildEntitlement(overrides), Date.parse(now))).toBe(isTrusted);
    });
  });

  it('is false for a refunded plan whose period is not over', () => {
    expect(isCacheTrusted(buildEntitlement({ active: false }), Date.parse(MARCH_1))).toBe(false);
  });
});

describe('getSubscriptionStatus', () => {
  it.each([
    ['no cache', 'none', null],
    ['no plan', 'none', buildEntitlement({ active: false, productId: null })],
    ['a trial', 'trial', buildEntitlement({ inTrial: true })],
    ['a paid plan', 'active', buildEntitlement()],
    ['an ended plan', 'expired', buildEntitlement({ active: false })],
    ['a stale cache', 'expired', buildEntitlement({ expiresAt: '2027-02-01T00:00:00.000Z' })],
  ])('for %s is "%s"', (_state, status, entitlement) => {
    expect(getSubscriptionStatus(entitlement, Date.parse(MARCH_1))).toBe(status);
  });
});
