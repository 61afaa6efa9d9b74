import type {Insets, Size} from '../geometry';

export interface MapLayout {
  size: Size;
  insets: Insets;
  pixelRatio: number;
}
