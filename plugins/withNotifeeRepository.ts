import { type ConfigPlugin, withProjectBuildGradle } from 'expo/config-plugins';

// Exclusive, or Gradle asks every remote repository for a newer version, and fails when one of them is down.
const REPOSITORY = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url = rootProject.uri('../node_modules/@notifee/react-native/android/libs') }
      }
      filter { includeGroup 'app.notifee' }
    }
  }
}
`;

/** Notifee's Android core is published only inside its npm package, and Notifee names that folder too late for Expo's build. */
const withNotifeeRepository: ConfigPlugin = (config) =>
    withProjectBuildGradle(config, (mod) => {
        if (!mod.modResults.contents.includes(REPOSITORY)) mod.modResults.contents = mod.modResults.contents.replace('\nallprojects {', `${REPOSITORY}$&`);
        return mod;
    });

export default withNotifeeRepository;
