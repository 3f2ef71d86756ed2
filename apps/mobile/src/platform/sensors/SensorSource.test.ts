import { FakeAndroid } from '../../../test/native/FakeAndroid';
import { FakeIos } from '../../../test/native/FakeIos';
import { loadAdapters, SAMPLING_MODES, startSensorSource } from '../../../test/native/loadAdapters';

describe.each([
  ['iOS', FakeIos],
  ['Android', FakeAndroid],
])('the %s sensor source', (_, FakeSystem) => {
  it('delivers a fix, a pressure sample and a tick each second in the background', async () => {
    const system = new FakeSystem();
    const { events } = await startSensorSource(loadAdapters(system).source, SAMPLING_MODES.logging);

    await system.simulateLegs({ type: 'walk', distanceM: 30 });

    expect(events.filter(({ t }) => t === Date.now())).toMatchObject([
      { type: 'pressure', pressureHPa: expect.closeTo(913, -1) },
      { type: 'location', gpsAltM: expect.closeTo(868, 0) },
      { type: 'tick' },
    ]);
  });

  it('delivers activity changes while Resting in the background', async () => {
    const system = new FakeSystem();
    const { getEvents } = await startSensorSource(
      loadAdapters(system).source,
      SAMPLING_MODES.resting,
    );

    await system.simulateLegs({ type: 'rest', durationS: 60 }, { type: 'walk', distanceM: 5 });

    expect(getEvents('activity')).toMatchObject([
      { activity: 'stationary' },
      { activity: 'walking' },
    ]);
  });

  it('delivers no fix while Paused', async () => {
    const system = new FakeSystem();
    const { getEvents, setSamplingMode } = await startSensorSource(
      loadAdapters(system).source,
      SAMPLING_MODES.logging,
    );
    await system.setAppState('active');

    await setSamplingMode(SAMPLING_MODES.paused);
    await system.simulateLegs({ type: 'walk', distanceM: 30 });

    expect(getEvents('location')).toEqual([]);
  });

  it('subscribes to activity after the motion permission is granted', async () => {
    const system = new FakeSystem({ motionPermission: 'denied' });
    const { getEvents, setSamplingMode } = await startSensorSource(
      loadAdapters(system).source,
      SAMPLING_MODES.resting,
    );

    system.access.motionPermission = 'granted';
    await setSamplingMode(SAMPLING_MODES.resting);
    await system.simulateLegs({ type: 'walk', distanceM: 5 });

    expect(getEvents('activity')).toMatchObject([{ activity: 'walking' }]);
  });

  it('delivers nothing after stop', async () => {
    const system = new FakeSystem();
    const { source, events } = await startSensorSource(
      loadAdapters(system).source,
      SAMPLING_MODES.logging,
    );

    source.stop();
    await system.simulateLegs({ type: 'walk', distanceM: 5 });

    expect(events).toEqual([]);
  });

  it('delivers each sample once when it starts again after stop', async () => {
    const system = new FakeSystem();
    const { source } = await startSensorSource(loadAdapters(system).source, SAMPLING_MODES.logging);
    source.stop();

    const { events } = await startSensorSource(source, SAMPLING_MODES.logging);
    await system.simulateLegs({ type: 'walk', distanceM: 5 });

    const lastEvents = events.filter(({ t }) => t === Date.now());
    expect(lastEvents.map(({ type }) => type)).toEqual(['pressure', 'location', 'tick']);
  });
});
