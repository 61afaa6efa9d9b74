import {z} from 'zod';

import {i18n} from '@/i18n';

import {collapseWhitespace} from './collapseWhitespace';

/** One line of typed text. Stray white space and decomposed accents do not count towards `maxLength`. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .normalize('NFC')
    .overwrite(collapseWhitespace)
    .max(maxLength, i18n.t('common.tooLong', {limit: maxLength}));
}
