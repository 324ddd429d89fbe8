import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface OrderedCellProps extends ViewProps {
  ref: Ref<View>;
  index: number;
}

export const CELL_SELECTOR = '[data-index]';

export function getCellIndex(cell: Element): number {
  return Number(cell.getAttribute('data-index'));
}

function isBefore(cell: Element, otherCell: Element): boolean {
  return Boolean(cell.compareDocumentPosition(otherCell) & Node.DOCUMENT_POSITION_FOLLOWING);
}

/**
 * Sorts the children of `container` by index. Moving an element removes its focus and cancels its
 * click, so only misplaced cells move, around an anchor: the focused cell, or else the middle one.
 */
function sortCells(container: Element): void {
  const cells = [...container.children].sort((a, b) => getCellIndex(a) - getCellIndex(b));
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const anchorIndex = focusedIndex >= 0 ? focusedIndex : Math.floor(cells.length / 2);
  for (let index = anchorIndex - 1; index >= 0; index -= 1) {
    const [cell, nextCell] = [cells[index]!, cells[index + 1]!];
    if (!isBefore(cell, nextCell)) nextCell.before(cell);
  }
  for (let index = anchorIndex + 1; index < cells.length; index += 1) {
    const [previousCell, cell] = [cells[index - 1]!, cells[index]!];
    if (!isBefore(previousCell, cell)) previousCell.after(cell);
  }
}

/**
 * A FlashList cell for the web that keeps its DOM position in step with its `index`. Cells are
 * positioned absolutely, so their order does not affect the layout.
 */
export function OrderedCell({ ref, index, ...viewProps }: OrderedCellProps) {
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => viewRef.current!, []);
  // React writes the `data-index` of every cell before it runs the first layout effect.
  useLayoutEffect(() => {
    const { parentElement } = viewRef.current as unknown as HTMLElement;
    if (parentElement) sortCells(parentElement);
  }, [index]);
  const webProps = { dataSet: { index } };
  return <View {...viewProps} {...webProps} ref={viewRef} />;
}
