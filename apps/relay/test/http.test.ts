import { createInProcessRoomBus } from '../src/createInProcessRoomBus';
import { startTestRelay } from './startTestRelay';
import { TestClient } from './TestClient';

it.each([
  ['/healthz', 200],
  ['/healthz?probe=1', 200],
  ['/', 404],
])('answers GET %s with %i', async (path, expectedStatus) => {
  const { port } = await startTestRelay();

  const response = await fetch(`http://127.0.0.1:${port}${path}`);

  expect(response.status).toBe(expectedStatus);
});

it('fails the health check while the bus is unavailable', async () => {
  const { port } = await startTestRelay({}, { ...createInProcessRoomBus(), isAvailable: false });

  const response = await fetch(`http://127.0.0.1:${port}/healthz`);

  expect(response.status).toBe(503);
});

it('accepts WebSockets only at /', async () => {
  const { url } = await startTestRelay();

  await expect(new TestClient(`${url}/other`).connect()).rejects.toThrow('400');
});
