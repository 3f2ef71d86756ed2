import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';

import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import { useServices } from '../../../ServicesContext';
import { MAX_NAME_LENGTH } from '../../../storage/normalizeName';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useRunAction } from '../../../ui/useRunAction';
import { DOWNLOAD_MARGIN_M, padBounds } from '../regionGeometry';
import { AreaSummary } from './AreaSummary';
import { DownloadNotice } from './DownloadNotice';
import { formatSize } from './formatSize';

function createDegreesSchema(maxDeg: number): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.toNumber(), v.minValue(-maxDeg), v.maxValue(maxDeg));
}

const ParametersSchema = v.pipe(
  v.object({
    west: createDegreesSchema(180),
    south: createDegreesSchema(90),
    east: createDegreesSchema(180),
    north: createDegreesSchema(90),
    name: v.optional(v.string()),
  }),
  v.check(({ south, north }) => south <= north),
);

/** Shows the estimate for the area that `getDownloadMapHref` names, and starts its download. */
export function DownloadMapScreen(): ReactElement {
  const parameters = v.safeParse(ParametersSchema, useLocalSearchParams());
  if (!parameters.success) return <Redirect href="/offline-maps" />;
  return (
    <DownloadForm
      bounds={padBounds(parameters.output, DOWNLOAD_MARGIN_M)}
      suggestedName={parameters.output.name}
    />
  );
}

interface DownloadFormProps {
  bounds: GeoBounds;
  suggestedName?: string;
}

const DownloadForm = observer(function DownloadForm({
  bounds,
  suggestedName,
}: DownloadFormProps): ReactElement {
  const { offlineMaps, platform, settings } = useServices();
  const runAction = useRunAction();
  const [name, setName] = useState(suggestedName ?? `Map ${offlineMaps.regions.length + 1}`);
  // Free space is not observable. This renews the estimate when the user returns from freeing some.
  void platform.deviceState.isForeground;
  const estimate = offlineMaps.estimateDownload(bounds);
  const sizeStat =
    estimate.result === 'tooLarge'
      ? null
      : { label: 'Estimated size', value: formatSize(estimate.sizeBytes, settings.formatter) };

  function startDownload(): void {
    router.replace(`/offline-maps/${offlineMaps.startDownload(bounds, name)}`);
  }

  return (
    <Screen
      title="Download map"
      footer={
        <Button
          label="Download"
          variant="primary"
          icon="cloud-download"
          isDisabled={estimate.result !== 'allowed' || !offlineMaps.hasTileServer}
          onPress={() => runAction(startDownload, 'Could not start the download.')}
        />
      }
    >
      <DownloadNotice estimate={estimate} />
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
      />
      <AreaSummary bounds={bounds} sizeStat={sizeStat} />
      <Text variant="caption" color="secondaryText">
        The map servers see the area that you request and your IP address, but not your tracks.
      </Text>
    </Screen>
  );
});
