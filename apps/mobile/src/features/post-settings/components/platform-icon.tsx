import type { ReactNode } from 'react';

import { cn } from '@/shared/ui/cn';
import { Icon } from '@/shared/ui/icon';

import type { PostPlatform } from '../post-settings.model';

interface PlatformIconProps {
  platform: PostPlatform;
  size?: number;
  className?: string;
}

export function PlatformIcon({ platform, size = 18, className }: PlatformIconProps): ReactNode {
  return (
    <Icon
      name={`logo-${platform}`}
      size={size}
      className={cn(platform === 'linkedin' && 'text-linkedin', className)}
    />
  );
}
