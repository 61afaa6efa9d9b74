import {dequal} from 'dequal';
import {memo} from 'react';

import type {CoursePoint} from '../route/listCourseDots';
import {CourseDot} from './CourseDot';

interface Props {
  dots: readonly CoursePoint[];
}

export const CourseLayer = memo(function CourseLayer({dots}: Props) {
  return dots.map(({index, x, y}) => <CourseDot key={index} x={x} y={y} />);
}, dequal);
