import type { AppDependencies } from '@/core/app-dependencies';
import { createStoreBilling } from '@/shared/infra/billing/store-billing';
import { devicePorts } from '@/shared/infra/device-ports';

export function createDeviceDependencies(): AppDependencies {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL, but it is ${JSON.stringify(apiUrl)}`,
    );
  }
  return { ...devicePorts, apiUrl, billing: createStoreBilling() };
}
