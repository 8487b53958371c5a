import type { ReactNode } from 'react';

import { Icon } from '@/shared/ui/icon';
import { mergeClasses } from '@/shared/ui/merge-classes';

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
      className={mergeClasses(platform === 'linkedin' && 'text-linkedin', className)}
    />
  );
}
