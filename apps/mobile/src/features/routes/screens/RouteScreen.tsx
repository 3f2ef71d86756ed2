import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo, useState } from 'react';

import { useServices } from '../../../ServicesContext';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { NameDialog } from '../../../ui/NameDialog';
import { navigateBack } from '../../../ui/navigateBack';
import { Screen } from '../../../ui/Screen';
import { useRunAction } from '../../../ui/useRunAction';
import { RoutePreview } from './RoutePreview';

export const RouteScreen = observer(function RouteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { routes } = useServices();
  const runAction = useRunAction();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const segments = useMemo(() => routes.loadSegments(id), [routes, id]);
  const route = routes.findRoute(id);

  if (!route) {
    return (
      <Screen title="Route">
        <EmptyState icon="trail-sign-outline" title="This route was deleted." />
      </Screen>
    );
  }

  function deleteRoute(): void {
    routes.deleteRoute(id);
    navigateBack();
  }

  const headerActions = (
    <>
      <IconButton icon="create-outline" label="Rename" onPress={() => setDialog('rename')} />
      <IconButton icon="trash-outline" label="Delete route" onPress={() => setDialog('delete')} />
    </>
  );
  return (
    <>
      <RoutePreview
        routeId={id}
        name={route.name}
        segments={segments}
        headerActions={headerActions}
      />
      {dialog === 'rename' && (
        <NameDialog
          title="Rename route"
          initialName={route.name}
          onSave={(name) => routes.renameRoute(route, name)}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title="Delete this route?"
          message={`“${route.name}” will be removed from this phone.`}
          confirmLabel="Delete"
          onConfirm={() => runAction(deleteRoute, 'Could not delete the route.')}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
});
