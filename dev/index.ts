import { LogBox } from 'react-native';
import { registerApp } from '../registerApp';
import { createDeviceServices } from '../store/device/createDeviceServices';
import { createFakeBilling } from './billing.fake';
import { createAdjustableClock } from './clock';
import { createDeveloperFrame } from './DeveloperFrame';

// In a browser, expo-audio leaves `play()` rejections unhandled: for a clip stopped while loading, or before the first tap.
LogBox.ignoreLogs([/play\(\) (request was interrupted|failed because the user)/]);

const services = createDeviceServices();
const billing = createFakeBilling({ delayMs: 1000 });
const clock = createAdjustableClock(services.clock);

registerApp(
  {
    ...services,
    billing,
    clock,
    onMissingTranslation: (language, key) => console.warn(`Missing translation: language "${language}", key "${key}"`),
  },
  { Wrapper: createDeveloperFrame({ billing, clock }) },
);
