import {
  AndroidConfig,
  type ConfigPlugin,
  withInfoPlist,
  withStringsXml,
} from 'expo/config-plugins';

/** Sets the label under the icon, where the full name would be truncated. */
const withHomeScreenName: ConfigPlugin<{ name: string }> = (config, { name }) => {
  const configWithIosName = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.CFBundleDisplayName = name;
    return modConfig;
  });
  return withStringsXml(configWithIosName, (modConfig) => {
    const item = AndroidConfig.Resources.buildResourceItem({ name: 'app_name', value: name });
    modConfig.modResults = AndroidConfig.Strings.setStringItem([item], modConfig.modResults);
    return modConfig;
  });
};

export default withHomeScreenName;
