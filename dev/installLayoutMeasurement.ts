import { UIManager } from 'react-native';

type OnMeasured = (x: number, y: number, width: number, height: number) => void;

function getLayoutPosition(element: Element | null): { x: number; y: number } {
  if (!(element instanceof HTMLElement)) {
    return { x: 0, y: 0 };
  }
  const { x, y } = getLayoutPosition(element.offsetParent);
  return { x: x + element.offsetLeft, y: y + element.offsetTop };
}

/**
 * Makes `measureLayout` ignore scroll offsets, as it does on iOS. react-native-web
 * subtracts them, which misplaces a row that is dragged in a scrolled list.
 */
export function installLayoutMeasurement(): void {
  Object.assign(UIManager, {
    measureLayout(
      element: HTMLElement,
      ancestor: HTMLElement,
      _onFail: unknown,
      onMeasured: OnMeasured,
    ): void {
      const position = getLayoutPosition(element);
      const origin = getLayoutPosition(ancestor);
      onMeasured(
        position.x - origin.x,
        position.y - origin.y,
        element.offsetWidth,
        element.offsetHeight,
      );
    },
  });
}
