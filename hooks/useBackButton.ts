import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/providers/ServicesContext';

/** While `isActive`, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackButton(isActive: boolean, onBack: () => void): void {
  const { device } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isActive) return device.onBackButton(() => handleBack());
  }, [device, isActive]);
}
