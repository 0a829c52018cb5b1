import 'react-native-gesture-handler/jestSetup';

// Hermes has none of these, so the app must not depend on Node's.
for (const name of ['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'Locale']) {
  delete Intl[name];
}
