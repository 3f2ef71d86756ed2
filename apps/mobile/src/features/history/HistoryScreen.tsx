import { useFocusEffect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../ServicesContext';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { HistoryToolbar } from './HistoryToolbar';
import { HistoryList } from './list/HistoryList';
import { TripFooter } from './trip/TripFooter';

export const HistoryScreen = observer(function HistoryScreen(): ReactElement {
  const { history } = useServices();
  useFocusEffect(
    useCallback(() => {
      history.setFocused(true);
      return () => history.setFocused(false);
    }, [history]),
  );

  if (history.isEmpty) {
    return (
      <Screen isTab title="History">
        <EmptyState icon="footsteps" title="No footprints yet — just start moving." />
      </Screen>
    );
  }
  return (
    <Screen
      isTab
      title="History"
      isScrollable={false}
      headerActions={<HistoryToolbar />}
      footer={history.trip.isActive && <TripFooter />}
    >
      {history.searchText !== null && (
        <View style={styles.search}>
          <TextField
            autoFocus
            autoCorrect={false}
            label="Search by name"
            returnKeyType="search"
            value={history.searchText}
            onChangeText={(text) => history.setSearchText(text)}
          />
        </View>
      )}
      <HistoryList />
    </Screen>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
