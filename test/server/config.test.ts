import {parseConfig} from '../../server/src/config';

const DATABASE_URL = 'postgres://localhost/gallery';

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfig({DATABASE_URL})).toMatchObject({host: '127.0.0.1', trustedProxies: undefined});
});

it.each([
  ['DATABASE_URL', undefined],
  ['PORT', ''],
  ['PORT', '70000'],
  ['POSTS_PER_AUTHOR_PER_HOUR', '0'],
  ['TRUSTED_PROXIES', 'true'],
])('names %s when its value is %j', (name, value) => {
  expect(() => parseConfig({DATABASE_URL, [name]: value})).toThrow(name);
});

it('omits the value of an invalid DATABASE_URL from the error', () => {
  expect(() => parseConfig({DATABASE_URL: 'mysql://user:test-password@localhost'})).toThrow(
    expect.objectContaining({message: expect.not.stringContaining('test-password')}),
  );
});

it('closes an idle connection after 30 s and a query after 5 s by default', () => {
  expect(parseConfig({DATABASE_URL})).toMatchObject({idleTimeoutMs: 30_000, queryTimeoutMs: 5000});
});
