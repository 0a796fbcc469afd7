import compact from 'lodash/compact';

import { formatFileSize } from '@/utils/fileSize';
import { formatDuration } from '@/utils/format';

import type { Schemas } from '../api/types';

type ItemDetail = Schemas['ItemDetail'];

export interface InfoRow {
  label: string;
  value: string;
}

/** Returns only the rows that have a value. */
export function getInfoRows(detail: ItemDetail): InfoRow[] {
  const { lens, aperture, exposure, iso, durationMs, width, height, fileSize, fileName } = detail;
  const partsByLabel = {
    Camera: [getCameraName(detail)],
    Lens: [lens],
    Exposure: [aperture, exposure && `${exposure.replace(/\s*s$/, '')} s`, iso && `ISO ${iso}`],
    Length: [durationMs && formatDuration(durationMs)],
    Size: [width && height && `${width} × ${height}`, fileSize && formatFileSize(fileSize)],
    File: [fileName],
  };

  return Object.entries(partsByLabel)
    .map(([label, parts]) => ({ label, value: compact(parts).join(' · ') }))
    .filter(row => row.value !== '');
}

/** Many models repeat the make, as "NIKON D750" does for "NIKON CORPORATION". */
function getCameraName({ cameraMake, cameraModel }: ItemDetail): string {
  const brand = cameraMake?.split(' ')[0]?.toLowerCase();
  return brand && cameraModel?.toLowerCase().startsWith(brand)
    ? cameraModel
    : compact([cameraMake, cameraModel]).join(' ');
}
