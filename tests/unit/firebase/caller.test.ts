import { getCallerId } from '../../../functions/src/caller';

describe('getCallerId', () => {
  it.each([
    ['a single entry', '203.0.113.7', '203.0.113.7'],
    ['entries from the client', '198.51.100.1,text, 203.0.113.7', '203.0.113.7'],
    ['an IPv4-mapped address', '::ffff:203.0.113.7', '203.0.113.7'],
    ['an IPv6 address', '2001:DB8:1:2:a:b:c:d', '2001:db8:1:2::'],
    ['a compressed IPv6 address', '2001:db8::a:b:c', '2001:db8::'],
    ['a malformed last entry', '198.51.100.1, text', 'unknown'],
    ['a missing header', undefined, 'unknown'],
  ])('identifies the caller given %s', (_description, forwardedFor, expectedId) => {
    expect(getCallerId(forwardedFor)).toBe(expectedId);
  });
});
