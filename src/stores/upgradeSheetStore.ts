import { create } from 'zustand';

interface UpgradeSheetState {
  isOpen: boolean;
  /** The `details` of the `quota_exceeded` error that opened the sheet. */
  details: Record<string, unknown>;
}

export const useUpgradeSheetStore = create<UpgradeSheetState>(() => ({
  isOpen: false,
  details: {},
}));

export function openUpgradeSheet(details: Record<string, unknown>): void {
  useUpgradeSheetStore.setState({ isOpen: true, details });
}

export function closeUpgradeSheet(): void {
  useUpgradeSheetStore.setState({ isOpen: false });
}
