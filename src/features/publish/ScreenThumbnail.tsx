import type { LucideIcon } from 'lucide-react-native';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement, ReactNode } from 'react';
import type { ScreenStatus } from '../status/ScreenStatus';
import { TvPicture } from '../TvPicture';
import { useScreenScene } from './useScreenScene';

interface ScreenThumbnailProps {
  screen: ScreenStatus;
  width: number;
  /** Replaces the icon that marks an offline TV. Null shows no overlay. */
  overlayIcon?: LucideIcon | null;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** What a TV shows, as far as the phone knows. Decorative: the text beside it must state the status. */
export function ScreenThumbnail({
  screen,
  width,
  overlayIcon = screen.connection === 'offline' ? Unplug : null,
  children,
}: ScreenThumbnailProps): ReactElement {
  const scene = useScreenScene(screen);
  return (
    <TvPicture scene={scene} width={width} overlayIcon={overlayIcon ?? undefined}>
      {children}
    </TvPicture>
  );
}
