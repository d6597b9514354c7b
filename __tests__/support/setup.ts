import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Node has these and Hermes does not, so code that needs one must fail here too.
for (const name of [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, name);
}

configure({ asyncUtilTimeout: 20_000 });

// React Navigation uses a deprecated API. Its transitions, FlashList's layout and the debounced
// sparkline request end on timers, which can fire between two `act` calls.
const EXPECTED_LOG_PATTERN =
  /^(InteractionManager has been deprecated|An update to (StackView|BottomTabView|Animated\(View\)|ForwardRef\(FlashList\)|ViewHolderCollection|Sparkline) inside a test)/;

for (const method of ['warn', 'error'] as const) {
  const log = console[method];
  console[method] = (...args: unknown[]) => {
    if (!EXPECTED_LOG_PATTERN.test(format(...args))) log(...args);
  };
}
