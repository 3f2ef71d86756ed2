import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useServices } from '../../ServicesContext';
import { IconButton } from '../../ui/IconButton';
import { useRunAction } from '../../ui/useRunAction';

/** The header buttons of History. A button is drawn in the accent color while its mode is on. */
export const HistoryToolbar = observer(function HistoryToolbar(): ReactElement {
  const { history, settings } = useServices();
  const runAction = useRunAction();
  const { trip } = history;
  const { hidesShortDays } = settings.values;
  const isSearchOpen = history.searchText !== null;

  function toggleFilter(): void {
    settings.updateSettings({ hidesShortDays: !hidesShortDays });
  }

  return (
    <>
      <IconButton
        icon={isSearchOpen ? 'close' : 'search'}
        label={isSearchOpen ? 'Close search' : 'Search'}
        color={isSearchOpen ? 'accent' : 'text'}
        onPress={() => history.setSearchText(isSearchOpen ? null : '')}
      />
      <IconButton
        icon={hidesShortDays ? 'funnel' : 'funnel-outline'}
        label={hidesShortDays ? 'Show all days' : 'Hide days with only short walks'}
        color={hidesShortDays ? 'accent' : 'text'}
        onPress={() => runAction(toggleFilter, 'Could not change the filter.')}
      />
      <IconButton
        icon={trip.isActive ? 'checkmark-circle' : 'checkmark-circle-outline'}
        label={trip.isActive ? 'Stop selecting' : 'Select days'}
        color={trip.isActive ? 'accent' : 'text'}
        onPress={() => trip.setActive(!trip.isActive)}
      />
      <IconButton icon="analytics-outline" label="Charts" onPress={() => router.push('/charts')} />
    </>
  );
});
