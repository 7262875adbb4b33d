import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesContext';

export function useScreenAwake(isActive = true): void {
  const { device } = useServices();
  useEffect(() => (isActive ? device.keepScreenAwake() : undefined), [device, isActive]);
}
