import {IMAGE_RECORD_KEYS} from '@/features/images/imageFiles';
import {brandingSchema} from '@/models/Branding';

import {createRecordAtom} from './createRecordAtom';

export const brandingAtom = createRecordAtom(
  IMAGE_RECORD_KEYS.branding,
  brandingSchema,
  {logo: null, welcomeText: ''},
);
