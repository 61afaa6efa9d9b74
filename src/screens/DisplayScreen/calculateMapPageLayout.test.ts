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
