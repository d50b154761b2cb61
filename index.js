// Hermes has no Intl.PluralRules, by which i18next picks a plural form.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { FIELD_SCREENS } from './src/navigation/field-screens';
import {
  createNativePlatform,
  registerHeadlessTurn,
} from './src/platform/native';
import { runtimeOf } from './src/services';

const platform = createNativePlatform();

const Doorproof = () => (
  <App platform={platform} fieldScreens={FIELD_SCREENS} />
);

AppRegistry.registerComponent(name, () => Doorproof);
registerHeadlessTurn(() => runtimeOf(platform).backgroundTurn());
