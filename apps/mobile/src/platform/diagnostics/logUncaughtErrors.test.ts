import { FakeClock } from '../../../dev/fakes/FakeSystemServices';
import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import { DiagnosticsLog } from './DiagnosticsLog';
import { logUncaughtErrors } from './logUncaughtErrors';

function reportFatalError(error: Error) {
  const diagnostics = new DiagnosticsLog(new MemoryFileSystem(), new FakeClock());
  const defaultHandler = jest.fn();
  const setGlobalHandler = jest.fn();
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => defaultHandler, setGlobalHandler },
  });
  logUncaughtErrors(diagnostics);

  const [handleError] = setGlobalHandler.mock.lastCall;
  handleError(error, true);
  return { diagnostics, defaultHandler };
}

it('writes an uncaught error to the diagnostics log', () => {
  const { diagnostics } = reportFatalError(new TypeError('handler failed'));

  expect(diagnostics.readEntries()).toEqual([expect.stringContaining('TypeError: handler failed')]);
});

it('passes a fatal error to React Native as non-fatal', () => {
  const error = new TypeError('handler failed');

  expect(reportFatalError(error).defaultHandler).toHaveBeenCalledWith(error, false);
});
