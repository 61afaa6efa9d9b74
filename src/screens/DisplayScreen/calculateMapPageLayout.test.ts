import {layOutScaleBar} from '@/features/map/viewport/scaleBar';

import {calculateMapPageLayout} from './calculateMapPageLayout';

const PHONE_WINDOW = {
  width: 390,
  isLarge: false,
  isCompact: false,
  isLandscape: false,
};
const SAFE_AREA = {top: 47, right: 0, bottom: 34, left: 0};

function calculateLayout(panelHeight) {
  return calculateMapPageLayout(
    PHONE_WINDOW,
    {pageHeight: 844, panelHeight},
    SAFE_AREA,
  );
}

it('reserves the minimum height before the panel is measured', () => {
  const {panel, panelFormat} = calculateLayout(0);
  expect(panel.height).toBe(panelFormat.minHeight);
});

it('keeps the route above a panel that long names have made taller', () => {
  expect(calculateLayout(260).insets.bottom).toBe(260 + SAFE_AREA.bottom);
});

it('aligns the scale bar with the lower edge of a side panel', () => {
  const size = {width: 844, height: 390};
  const {panel, closeViewInsets: insets} = calculateMapPageLayout(
    {...PHONE_WINDOW, ...size, isLandscape: true},
    {pageHeight: size.height, panelHeight: 0},
    {top: 0, right: 47, bottom: 21, left: 47},
  );

  const {box} = layOutScaleBar({pointsPerNm: 8, unit: 'nm'}, {size, insets}, 1);

  expect(box.y + box.height).toBe(panel.y + panel.height);
});
