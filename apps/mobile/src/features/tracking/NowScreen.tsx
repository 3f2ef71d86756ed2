import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { Banner } from '../../ui/Banner';
import { STORAGE_FAILURE_ADVICE } from '../../ui/describeError';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { AccessBanner } from '../onboarding/AccessBanner';
import { NavigationCard } from '../routes/NavigationCard';
import { ConditionsLine } from '../safety/ConditionsLine';
import { SafetyBanners } from '../safety/SafetyBanners';
import { TeamSharingChip } from '../team/TeamSharingChip';
import { AltitudeFigure } from './AltitudeFigure';
import { IndoorStats } from './IndoorStats';
import { TodayProfile } from './TodayProfile';
import { TodayStats } from './TodayStats';
import { TrackDetails } from './TrackDetails';
import { TrackingControls } from './TrackingControls';
import { TrackingStateChip } from './TrackingStateChip';

export const NowScreen = observer(function NowScreen(): ReactElement {
  const { storageFailure } = useServices().tracking;
  const headerActions = (
    <>
      <TrackingStateChip />
      <IconButton icon="trail-sign-outline" label="Routes" onPress={() => router.push('/routes')} />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => router.push('/settings')}
      />
    </>
  );
  return (
    <Screen isTab title="Now" headerActions={headerActions} footer={<TrackingControls />}>
      <View style={styles.content}>
        {storageFailure && (
          <Banner
            color="danger"
            title="Your track is not being saved"
            message={STORAGE_FAILURE_ADVICE[storageFailure]}
          />
        )}
        <AccessBanner />
        <SafetyBanners />
        <View style={styles.figures}>
          <View style={styles.altitude}>
            <AltitudeFigure />
            <IndoorStats />
          </View>
          <TodayProfile />
          <TodayStats />
          <NavigationCard />
          <TeamSharingChip />
          <View style={styles.details}>
            <View style={styles.detailLines}>
              <TrackDetails />
              <ConditionsLine />
            </View>
            <IconButton
              icon="locate-outline"
              label="My position"
              onPress={() => router.push('/position')}
            />
          </View>
        </View>
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, marginBottom: -SPACING.md },
  figures: { flexGrow: 1 },
  altitude: {
    flexGrow: 0.2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  details: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  detailLines: { flex: 1, gap: 2 },
});
