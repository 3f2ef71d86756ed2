import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** expo-task-manager adds the `fetch` background mode, which a location task does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    const modes = modResults.UIBackgroundModes as string[];
    modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

export default withoutBackgroundFetch;
