import { AndroidConfig, type ConfigPlugin, type Mod, withAndroidColors, withAndroidColorsNight, withAndroidStyles } from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const name = 'colorAccent';

const setColor =
    (value: string): Mod<AndroidConfig.Resources.ResourceXML> =>
    (mod) => ({ ...mod, modResults: Colors.assignColorValue(mod.modResults, { name, value }) });

/** Android draws picker dialogs and text handles in the theme's accent, which is teal unless set. */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, { light, dark }) => {
    const colored = withAndroidColorsNight(withAndroidColors(config, setColor(light)), setColor(dark));
    return withAndroidStyles(colored, (mod) => ({
        ...mod,
        modResults: Styles.assignStylesValue(mod.modResults, { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` })
    }));
};

export default withAccentColor;
