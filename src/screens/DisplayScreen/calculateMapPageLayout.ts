import type {EdgeInsets, Rect} from 'react-native-safe-area-context';

import type {ReadoutSize} from '@/components/display/Readout';

// All sizes are in points.
const FOUR_COLUMN_MIN_WIDTH = 800;
const FIVE_COLUMN_MIN_WIDTH = 960;
const SIDE_PANEL_WIDTH = 256;
const WIDE_SIDE_PANEL_WIDTH = 296;
// `topRowHeight` holds a nearby feature banner of two lines.
const LARGE_SPACING = {margin: 24, topRowHeight: 62, indicatorWidth: 108};
const SMALL_SPACING = {margin: 12, topRowHeight: 46, indicatorWidth: 0};
const NEARBY_FEATURE_MAX_WIDTH = 560;

export interface PanelFormat {
  columnCount: 2 | 4 | 5;
  readoutSize: ReadoutSize;
  /** The height with one-line airport names. Longer names wrap and add to it. */
  minHeight: number;
}

interface WindowLayout {
  width: number;
  isLarge: boolean;
  isWide: boolean;
  isCompact: boolean;
  isLandscape: boolean;
}

interface MeasuredHeights {
  pageHeight: number;
  /** 0 until the progress panel has been laid out. */
  panelHeight: number;
}

function selectPanelFormat({
  width,
  isLarge,
  isCompact,
}: WindowLayout): PanelFormat {
  if (!isLarge) {
    return isCompact
      ? {columnCount: 2, readoutSize: 'compact', minHeight: 176}
      : {columnCount: 2, readoutSize: 'small', minHeight: 212};
  }
  if (width >= FIVE_COLUMN_MIN_WIDTH) {
    return {columnCount: 5, readoutSize: 'large', minHeight: 148};
  }
  return width >= FOUR_COLUMN_MIN_WIDTH
    ? {columnCount: 4, readoutSize: 'large', minHeight: 196}
    : {columnCount: 2, readoutSize: 'large', minHeight: 272};
}

/** The strips under a side notch and the home bar. */
function listUnsafeAreas(
  width: number,
  height: number,
  {left, right, bottom}: EdgeInsets,
): Rect[] {
  return [
    {x: 0, y: 0, width: left, height},
    {x: width - right, y: 0, width: right, height},
    {x: 0, y: height - bottom, width, height: bottom},
  ].filter(area => area.width > 0 && area.height > 0);
}

/** Positions the panels on a map page, and returns the insets of the area that they leave free. */
export function calculateMapPageLayout(
  windowLayout: WindowLayout,
  {pageHeight, panelHeight}: MeasuredHeights,
  safeArea: EdgeInsets,
) {
  const {width: pageWidth, isLarge, isWide, isLandscape} = windowLayout;
  const {margin, topRowHeight, indicatorWidth} = isLarge
    ? LARGE_SPACING
    : SMALL_SPACING;
  const panelFormat = selectPanelFormat(windowLayout);
  const hasSidePanel = isLandscape && !isLarge;
  const sidePanelWidth = isWide ? WIDE_SIDE_PANEL_WIDTH : SIDE_PANEL_WIDTH;

  const left = safeArea.left + margin;
  const top = safeArea.top + margin;
  const width = pageWidth - left - safeArea.right - margin;
  const bottom = pageHeight - Math.max(safeArea.bottom, margin);

  const height = Math.max(panelHeight, panelFormat.minHeight);
  const panel: Rect = {
    x: left,
    y: bottom - height,
    width: hasSidePanel ? sidePanelWidth : width,
    height,
  };
  const nearbyFeature: Rect = {
    x: left,
    y: top,
    width: Math.min(NEARBY_FEATURE_MAX_WIDTH, width - indicatorWidth),
    height: topRowHeight,
  };
  const rotationIndicator: Rect = {
    x: left + width - indicatorWidth,
    y: top,
    width: indicatorWidth,
    height: topRowHeight,
  };
  const insets: EdgeInsets = {
    top: top + topRowHeight,
    right: safeArea.right,
    bottom: hasSidePanel ? safeArea.bottom : pageHeight - panel.y,
    left: hasSidePanel ? panel.x + panel.width : safeArea.left,
  };
  // The scale bar is one margin above the bottom inset, so this aligns it with a side panel.
  const closeViewInsets = hasSidePanel
    ? {...insets, bottom: pageHeight - bottom - margin}
    : insets;

  const obstacles = [
    panel,
    nearbyFeature,
    rotationIndicator,
    ...listUnsafeAreas(pageWidth, pageHeight, safeArea),
  ];

  return {
    panel,
    panelFormat,
    nearbyFeature,
    rotationIndicator,
    insets,
    closeViewInsets,
    obstacles,
  };
}
