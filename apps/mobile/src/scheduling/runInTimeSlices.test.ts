import { runInTimeSlices } from './runInTimeSlices';

/** Each step appears to take 30 ms. */
function* createSlowTask(events: string[]) {
  let nowMs = performance.now();
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  for (const name of ['step 1', 'step 2']) {
    events.push(name);
    nowMs += 30;
    yield;
  }
}

afterEach(() => jest.restoreAllMocks());

it('lets other events run between slices', async () => {
  const events: string[] = [];
  setTimeout(() => events.push('sensor event'));

  await runInTimeSlices(createSlowTask(events));

  expect(events).toEqual(['step 1', 'sensor event', 'step 2']);
});

it('runs no further step once it is aborted', async () => {
  const events: string[] = [];
  const controller = new AbortController();
  const result = runInTimeSlices(createSlowTask(events), controller.signal);

  controller.abort();

  await expect(result).rejects.toBe(controller.signal.reason);
  expect(events).toEqual(['step 1']);
});
