import { useRef } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import { CELL_SELECTOR, getCellIndex } from './OrderedCell';

interface RowFocus {
  rowKey: string;
  cellContainer: Element;
  control: HTMLElement;
  /** The index of `control` among the controls of its row. */
  controlIndex: number;
}

function listControls(cell: Element): HTMLElement[] {
  return [...cell.querySelectorAll<HTMLElement>('[tabindex], a[href], button, input')];
}

/**
 * Keeps a browser's focus on its row when FlashList moves the row to another cell, as it does with
 * every visible row when rows are prepended. `getRowKey` maps a cell's index to its row's key.
 */
export function useRowFocus(getRowKey: (index: number) => string) {
  const rowFocus = useRef<RowFocus | null>(null);

  function recordFocus(event: NativeSyntheticEvent<unknown>): void {
    const control = event.target as unknown as HTMLElement;
    const cell = control.closest(CELL_SELECTOR);
    if (!cell?.parentElement) return;
    rowFocus.current = {
      rowKey: getRowKey(getCellIndex(cell)),
      cellContainer: cell.parentElement,
      control,
      controlIndex: listControls(cell).indexOf(control),
    };
  }

  function restoreFocus(): void {
    if (!rowFocus.current) return;
    const { rowKey, cellContainer, control, controlIndex } = rowFocus.current;
    // Removing the focused element gives the focus to the body.
    const hasUserMovedFocus =
      document.activeElement !== (control.isConnected ? control : document.body);
    if (hasUserMovedFocus) {
      rowFocus.current = null;
      return;
    }
    const cell = [...cellContainer.children].find(
      (candidate) => getRowKey(getCellIndex(candidate)) === rowKey,
    );
    if (cell && !cell.contains(control)) {
      listControls(cell)[controlIndex]?.focus({ preventScroll: true });
    }
  }

  return { recordFocus, restoreFocus };
}
