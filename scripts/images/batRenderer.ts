// Bundled by loadBatRenderer.ts, with react-native-web in place of react-native.
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { SCENERY_COLOR } from '../../src/components/bat/batShapes';
import { BAT_FACES } from '../../src/components/bat/faces';
import { StillBat, type BatProps } from '../../src/components/bat/StillBat';

export const BAT_RENDERER = {
  renderBatSvg: (props: BatProps): string =>
    renderToStaticMarkup(createElement(StillBat, props)),
  faces: BAT_FACES,
  /** The color of the perch and the z's. */
  sceneryColor: SCENERY_COLOR,
};
