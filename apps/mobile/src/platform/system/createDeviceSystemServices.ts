import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { FixedOffsetZone } from 'luxon';
import { Share } from 'react-native';

import { requireSensorsModule } from '../../../modules/hiking-sensors';
import { createDeviceState } from './createDeviceState';
import type { BuildConfiguration, PickedFile, SystemServices } from './SystemServices';

function readBuildConfiguration(): BuildConfiguration {
  const extra: Partial<BuildConfiguration> = Constants.expoConfig?.extra ?? {};
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    relayUrl: extra.relayUrl ?? null,
    tileUrls: extra.tileUrls ?? null,
  };
}

/**
 * Hermes caches the offset of `Date` for the lifetime of the process, and on iOS its `Intl` rejects
 * some IANA names, such as `Asia/Kolkata`. A fixed offset from native code depends on neither.
 */
function getTimeZone(): string {
  return FixedOffsetZone.instance(requireSensorsModule().getUtcOffsetMin()).name;
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: many file providers report GPX as application/octet-stream.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return assets?.[0] ?? null;
}

export function createDeviceSystemServices(): SystemServices {
  return {
    buildConfiguration: readBuildConfiguration(),
    clock: { getNowMs: () => Date.now(), getTimeZone },
    deviceState: createDeviceState(),
    random: {
      createUuid: randomUUID,
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    },
    sharing: {
      shareFile: (uri, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }),
      shareText: async (message): Promise<void> => {
        await Share.share({ message });
      },
      copyText: async (text): Promise<void> => {
        await setStringAsync(text);
      },
    },
    filePicker: { pickFile },
  };
}
