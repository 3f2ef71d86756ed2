import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const ANCHOR = '    reactNativeFactory = factory\n';

// - In a debug build, the development launcher decides which bundle starts.
// - `isStarted` reads as false before the first unlock after a reboot, when the database is unreadable.
// - `RCTDevMenuConfiguration.default()` returns nil in a release build, which would crash Swift.
const START_WITHOUT_SCENE = `
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      let isStarted = UserDefaults.standard.bool(forKey: "HikingSensors.isStarted")
      if isStarted && application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration()
        )
      }
    }
#endif
`;

/**
 * Expo starts React Native when a scene connects, and iOS may connect none when it relaunches the
 * app for a location update. This plugin starts JavaScript in that case, so that recording continues.
 * A scene that connects later uses the same runtime.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift does not contain "${ANCHOR.trim()}"`);
    }
    if (!contents.includes(START_WITHOUT_SCENE)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + START_WITHOUT_SCENE);
    }
    return modConfig;
  });

export default withBackgroundLaunch;
