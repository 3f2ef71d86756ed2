import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { Banner } from '../../ui/Banner';
import { STORAGE_FAILURE_ADVICE } from '../../ui/describeError';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { AccessBanner } from '../onboarding/AccessBanner';
import { AltitudeFigure } from './AltitudeFigure';
import { TodayStats } from './TodayStats';
import { TrackDetails } from './TrackDetails';
import { TrackingControls } from './TrackingControls';
import { TrackingStatus } from './TrackingStatus';

export const NowScreen = observer(function NowScreen(): ReactElement {
  const { storageFailure } = useServices().tracking;
  return (
    <Screen
      isTab
      title="Now"
      headerActions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.push('/settings')}
        />
      }
      footer={<TrackingControls />}
    >
      {storageFailure && (
        <Banner
          color="danger"
          title="Your track is not being saved"
          message={STORAGE_FAILURE_ADVICE[storageFailure]}
        />
      )}
      <AccessBanner />
      <TrackingStatus />
      <AltitudeFigure />
      <TodayStats />
      <TrackDetails />
    </Screen>
  );
});
