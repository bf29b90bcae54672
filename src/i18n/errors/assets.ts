import { msg } from '@lingui/core/macro';
import type { assetErrorStatuses } from '@yonkoma/domain/assets/error-codes';

import type { ErrorMessages } from './common';

export const assetErrorMessages: ErrorMessages<typeof assetErrorStatuses> = {
  asset_in_use: ({ campaignName = '', connectionName = '' }) =>
    msg`The ${connectionName} version of “${campaignName}” uses this asset. Remove it there first.`,
  asset_expired: () => msg`This upload has expired.`,
  image_too_large: () => msg`Photos can be up to 20 MB.`,
  video_too_large: () => msg`Videos can be up to 500 MB.`,
  image_too_many_pixels: () => msg`Photos can be up to 100 megapixels.`,
  media_type_unsupported: () => msg`Choose a photo, or an MP4 or MOV video.`,
  svg_unsupported: () => msg`SVG files can’t be posted. Export it as a PNG.`,
  range_not_satisfiable: () => msg`Something went wrong. Try again.`,
  media_corrupt: () => msg`This file is damaged or incomplete.`,
  link_unreachable: () => msg`This link can’t be reached.`,
  logo_not_image: () => msg`Choose an image for the logo.`,
  brand_limit_reached: ({ limit = 0 }) => msg`That’s over the limit of ${limit}.`,
  product_limit_reached: ({ limit = 0 }) => msg`That’s over the limit of ${limit}.`,
  storage_full: () => msg`The server is out of storage space.`,
};
