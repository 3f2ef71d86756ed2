import { startTestPhone } from '../../../test/TestPhone';
import { watchTrueHeading } from './watchTrueHeading';

/** The declination is about 15° east. */
const MOUNT_RAINIER = { lat: 46.85, lon: -121.76 };

async function startWatch() {
  const phone = await startTestPhone({ start: MOUNT_RAINIER });
  const listener = jest.fn();
  phone.services.tracking.sendControl('start');
  watchTrueHeading(phone.services, listener);
  return {
    phone,
    receiveFix: () => phone.simulateLegs({ type: 'rest', durationS: 5 }),
    emitHeading: (headingDeg, reference) =>
      phone.platform.headingSource.emitHeading(headingDeg, { reference }),
    getHeading: () => listener.mock.lastCall[0],
  };
}

it('adds the local declination to a magnetic heading', async () => {
  const { receiveFix, emitHeading, getHeading } = await startWatch();
  receiveFix();

  emitHeading(350, 'magnetic');

  expect(getHeading()).toMatchObject({ headingDeg: expect.closeTo(5, 0), reference: 'true' });
});

it('leaves a true heading unchanged', async () => {
  const { receiveFix, emitHeading, getHeading } = await startWatch();
  receiveFix();

  emitHeading(350, 'true');

  expect(getHeading().headingDeg).toBe(350);
});

it('converts the heading of a still phone when the first fix arrives', async () => {
  const { receiveFix, emitHeading, getHeading } = await startWatch();
  emitHeading(350, 'magnetic');
  expect(getHeading().reference).toBe('magnetic');

  receiveFix();

  expect(getHeading().reference).toBe('true');
});

it('keeps the heading magnetic when the last fix is a day old', async () => {
  const { phone, receiveFix, emitHeading, getHeading } = await startWatch();
  receiveFix();
  phone.advanceClock(24 * 3_600_000);

  emitHeading(350, 'magnetic');

  expect(getHeading()).toMatchObject({ headingDeg: 350, reference: 'magnetic' });
});
