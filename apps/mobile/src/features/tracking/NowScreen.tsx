import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../ServicesContext';
import { Banner } from '../../ui/Banner';
import { STORAGE_FAILURE_ADVICE } from '../../ui/describeError';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { AccessBanner } from '../onboarding/AccessBanner';
import { NavigationCard } from '../routes/NavigationCard';
import { ConditionsLine } from '../safety/ConditionsLine';
import { SafetyBanners } from '../safety/SafetyBanners';
import { SharingStatus } from '../team/SharingStatus';
import { AltitudeFigure } from './AltitudeFigure';
import { IndoorStats } from './IndoorStats';
import { TodayProfile } from './TodayProfile';
import { TodayStats } from './TodayStats';
import { TrackDetails } from './TrackDetails';
import { TrackingControls } from './TrackingControls';
import { TrackingStateChip } from './TrackingStateChip';

/** What Now and the tab bar need with full-size figures. The `text` part grows with the font scale. */
const REGULAR_HEIGHT_PT = { fixed: 300, text: 240 };

/** Whether the figures must shrink so that `extraHeightPt` of other content fits without scrolling. */
function useIsCompact(extraHeightPt: number): boolean {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const regularHeightPt = REGULAR_HEIGHT_PT.fixed + REGULAR_HEIGHT_PT.text * fontScale;
  return regularHeightPt + extraHeightPt > height - insets.top - insets.bottom;
}

export const NowScreen = observer(function NowScreen(): ReactElement {
  const { storageFailure } = useServices().tracking;
  const banners = useLayoutSize();
  const navigationCard = useLayoutSize();
  const isCompact = useIsCompact((banners.size?.height ?? 0) + (navigationCard.size?.height ?? 0));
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
    <Screen
      isTab
      title="Now"
      headerActions={headerActions}
      footer={<TrackingControls isCompact={isCompact} />}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <View onLayout={banners.onLayout} style={styles.banners}>
          {storageFailure && (
            <Banner
              color="danger"
              title="Your track is not being saved"
              message={STORAGE_FAILURE_ADVICE[storageFailure]}
            />
          )}
          <AccessBanner />
          <SafetyBanners />
        </View>
        <View style={styles.altitude}>
          <AltitudeFigure isCompact={isCompact} />
          <IndoorStats isCompact={isCompact} />
        </View>
        <TodayProfile />
        <TodayStats isCompact={isCompact} />
        <View onLayout={navigationCard.onLayout}>
          <NavigationCard />
        </View>
        <View style={styles.details}>
          <View style={styles.detailLines}>
            <SharingStatus />
            <TrackDetails />
            <ConditionsLine />
          </View>
          <IconButton
            isFilled
            icon="locate-outline"
            label="My position"
            onPress={() => router.push('/position')}
          />
        </View>
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  // The negative margins take back vertical padding of `Screen`.
  content: { flexGrow: 1, marginVertical: -SPACING.sm },
  compactContent: { marginBottom: -SPACING.lg },
  banners: { gap: SPACING.xs },
  altitude: {
    flexGrow: 0.2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    marginTop: SPACING.xs,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.sm },
  detailLines: { flex: 1, gap: 2 },
});
