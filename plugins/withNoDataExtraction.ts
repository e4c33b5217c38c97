import { join } from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

const RULES_NAME = "data_extraction_rules";

// Each domain is copied separately, so "root" doesn't cover the rest. The database is in "file".
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const exclude = DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } },
        },
      });
      return mod;
    },
  ]);

/** From Android 12, `allowBackup: false` alone doesn't stop a transfer to a new phone. */
const withNoDataExtraction: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return mod;
  });

export default withNoDataExtraction;
