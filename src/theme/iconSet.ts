import createIconSet from '@expo/vector-icons/createIconSet';
import remixIconFont from 'remixicon/fonts/remixicon.ttf';

import { glyphs } from '@/components/ui/glyphs';

export const RemixIcon = createIconSet(glyphs, 'remixicon', remixIconFont);
