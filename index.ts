import { registerApp } from './registerApp';
import { createExpoIapBilling } from './store/billing/expoIapAdapter';
import { createDeviceServices } from './store/device/createDeviceServices';

registerApp({ ...createDeviceServices(), billing: createExpoIapBilling() });
