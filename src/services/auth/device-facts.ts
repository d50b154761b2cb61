import type { Device } from '../../platform';

/** What a sign-in and a visit both tell the server about the device. */
export const deviceFacts = async (device: Device) => ({
  deviceId: await device.id(),
  deviceRooted: device.isRooted(),
});
