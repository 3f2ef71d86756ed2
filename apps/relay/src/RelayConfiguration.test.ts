import { parseConfiguration } from './RelayConfiguration';

it('binds to loopback and trusts no proxy by default', () => {
  expect(parseConfiguration({})).toMatchObject({ host: '127.0.0.1', trustedProxyCount: 0 });
});

it('reads HOST and PORT', () => {
  expect(parseConfiguration({ HOST: '::', PORT: '443 ' })).toMatchObject({ host: '::', port: 443 });
});

it('treats an empty variable as unset', () => {
  expect(parseConfiguration({ HOST: '', PORT: '', NATS_URL: '' })).toEqual(parseConfiguration({}));
});

it('names an invalid variable and its value', () => {
  expect(() => parseConfiguration({ PORT: 'http' })).toThrow(
    'PORT must be an integer in [0, 65535], got "http"',
  );
});

it('omits an invalid NATS_URL from the message, because it can contain a password', () => {
  expect(() => parseConfiguration({ NATS_URL: 'user:secret@nats' })).toThrow(
    new Error('NATS_URL must be a nats:// or tls:// URL'),
  );
});
