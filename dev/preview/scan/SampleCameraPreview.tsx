import type { CameraPreviewProps } from '@gable/mobile/src/services/device/camera';
import { FONT_FAMILIES } from '@gable/mobile/src/styles/theme';
import { type CSSProperties, type ReactElement, useImperativeHandle, useState } from 'react';

import { readQrCode } from './canvasImages';
import { SAMPLE_IMAGES } from '../../samples/sampleImages';

/** A camera that is pointed at one of the sample images. */
export function SampleCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onQrCode,
}: CameraPreviewProps): ReactElement {
  const [svg, setSvg] = useState(SAMPLE_IMAGES.Receipt);
  const uri = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  useImperativeHandle(ref, () => ({ captureImage: () => Promise.resolve(uri) }));

  async function scanFrame(): Promise<void> {
    onReady();
    if (!onQrCode) return;
    const content = await readQrCode(uri);
    if (content !== null) onQrCode(content);
  }

  return (
    <>
      <img
        src={uri}
        alt=""
        onLoad={() => void scanFrame()}
        style={{ ...imageStyle, filter: isTorchOn ? 'none' : 'brightness(0.85)' }}
      />
      <select
        aria-label="Sample in view"
        value={svg}
        onChange={(event) => setSvg(event.target.value)}
        style={selectStyle}
      >
        {Object.entries(SAMPLE_IMAGES).map(([name, sampleSvg]) => (
          <option key={name} value={sampleSvg}>
            {name}
          </option>
        ))}
      </select>
    </>
  );
}

const imageStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const selectStyle: CSSProperties = {
  position: 'absolute',
  top: 8,
  right: 8,
  padding: 4,
  borderRadius: 8,
  font: `12px ${FONT_FAMILIES.regular}`,
};
