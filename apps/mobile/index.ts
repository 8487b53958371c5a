import { createDeviceDependencies } from '@/bootstrap/create-device-dependencies';
import { registerApp } from '@/bootstrap/register-app';

registerApp(createDeviceDependencies());
