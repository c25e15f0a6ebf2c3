import type { CSSProperties, ReactElement, ReactNode } from 'react';
import type { DeviceModel } from '../deviceModels';
import { useWindowSize } from './useWindowSize';

/** The page's padding and the bezel, above and below the display. */
const VERTICAL_MARGIN = 64;
const MIN_SCALE = 0.6;

/** Keeps the model's true dimensions inside the frame, and scales the frame to fit the window. */
export function PhoneFrame({ model, children }: { model: DeviceModel; children: ReactNode }): ReactElement {
  const fitScale = (useWindowSize().height - VERTICAL_MARGIN) / model.height;
  const style = {
    '--width': `${model.width}px`,
    '--height': `${model.height}px`,
    '--scale': Math.min(1, Math.max(MIN_SCALE, fitScale)),
    '--radius': `${model.safeAreaInsets.bottom * 1.5 + 4}px`,
  };
  return (
    <div className="phone-frame" style={style as CSSProperties}>
      {children}
    </div>
  );
}
