import { useState } from 'react';
import { requestAlertPermission } from '../../alerts/thunks';
import { useAppDispatch } from '../../state/hooks';
import type { PermissionSheetProps } from './PermissionSheet';

interface PermissionGate {
  /** Resolves to true if alerts are permitted; otherwise shows the sheet. */
  ensurePermission: () => Promise<boolean>;
  sheetProps: PermissionSheetProps;
}

/** For a control that enables an alert. Render `<PermissionSheet {...sheetProps} />` beside it. */
export function usePermissionGate(): PermissionGate {
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function ensurePermission(): Promise<boolean> {
    const isGranted = await dispatch(requestAlertPermission());
    setIsSheetOpen(!isGranted);
    return isGranted;
  }

  return {
    ensurePermission,
    sheetProps: { visible: isSheetOpen, onClose: () => setIsSheetOpen(false) },
  };
}
