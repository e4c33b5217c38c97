import { withXcodeProject, type ConfigPlugin } from "expo/config-plugins";

/** Without a source map to write to, Xcode leaves about 1 MB of debug data in the bytecode. */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty(
      "SOURCEMAP_FILE",
      '"$(TARGET_TEMP_DIR)/main.jsbundle.map"',
      "Release",
    );
    return mod;
  });

export default withIosSourceMap;
