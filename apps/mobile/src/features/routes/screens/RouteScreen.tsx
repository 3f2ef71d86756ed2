import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo } from 'react';

import { useServices } from '../../../ServicesContext';
import { DeleteRow } from '../../../ui/DeleteRow';
import { EmptyState } from '../../../ui/EmptyState';
import { navigateBack } from '../../../ui/navigateBack';
import { RenameButton } from '../../../ui/RenameButton';
import { Screen } from '../../../ui/Screen';
import { RoutePreview } from './RoutePreview';

export const RouteScreen = observer(function RouteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { routes } = useServices();
  const segments = useMemo(() => routes.loadSegments(id), [routes, id]);
  const route = routes.findRoute(id);

  if (!route) {
    return (
      <Screen title="Route">
        <EmptyState icon="trail-sign-outline" title="This route was deleted" />
      </Screen>
    );
  }

  function deleteRoute(): void {
    routes.deleteRoute(id);
    navigateBack();
  }

  return (
    <RoutePreview
      routeId={id}
      name={route.name}
      segments={segments}
      headerActions={
        <RenameButton
          title="Rename route"
          initialName={route.name}
          onSave={(name) => routes.renameRoute(route, name)}
        />
      }
      lastRow={
        <DeleteRow
          title="Delete route"
          message={`“${route.name}” will be removed from this phone.`}
          onDelete={deleteRoute}
        />
      }
    />
  );
});
