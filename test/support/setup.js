import 'react-native-gesture-handler/jestSetup';

// Reanimated's mock, which renderRouter installs, lacks this function.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  cubicBezier: jest.requireActual('react-native-reanimated').cubicBezier,
}));

// Hermes has none of these, so the app must not depend on Node's.
for (const name of ['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'Locale']) {
  delete Intl[name];
}
