import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useServices } from '@/providers/ServicesContext';
import type { NavTarget } from '@/types/navigation';

import { useActiveNav } from '../activeNavStore';

type DirectToRequest = {
  requestDirectTo(target: NavTarget): void;
  /** The caller renders it. */
  confirmDialog: ReactElement | null;
};

/** Starts a Direct-To at once, or after a confirmation if it would end an active approach. */
export function useDirectToRequest(onStart: () => void): DirectToRequest {
  const { t } = useTranslation();
  const { device } = useServices();
  const approach = useActiveNav(({ activeNav }) =>
    activeNav.mode === 'approach' ? activeNav.approach : null
  );
  const startDirectTo = useActiveNav((state) => state.startDirectTo);
  const [pendingTarget, setPendingTarget] = useState<NavTarget | null>(null);

  function activateTarget(target: NavTarget): void {
    setPendingTarget(null);
    startDirectTo(target);
    device.playHaptic('selection');
    onStart();
  }

  return {
    requestDirectTo: approach ? setPendingTarget : activateTarget,
    confirmDialog: pendingTarget && approach && (
      <ConfirmDialog
        isDestructive
        title={t('navigation.directTo.replaceTitle')}
        message={t('navigation.directTo.replaceMessage', {
          airport: approach.airportIdent,
          runway: approach.runwayEnd,
        })}
        confirmLabel={t('navigation.directTo.replaceConfirm')}
        cancelLabel={t('navigation.directTo.replaceCancel')}
        onConfirm={() => activateTarget(pendingTarget)}
        onCancel={() => setPendingTarget(null)}
      />
    ),
  };
}
