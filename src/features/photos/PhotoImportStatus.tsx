import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Dialog } from '../../ui/Dialog';
import { IconCircle } from '../../ui/IconCircle';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SHADOW, SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useHaptics } from '../../ui/useHaptics';
import { useObservable } from '../../services/useObservable';
import type { PhotoImporter } from './createPhotoImporter';
import { LockedPhotosPicture } from './LockedPhotosPicture';
import type { PhotoFailureReason } from './PhotoError';

const PROGRESS_LABEL = 'Adding photo…';

const FAILURE_TEXT: Record<PhotoFailureReason, { title: string; message: string }> = {
  unreadable: {
    title: 'That photo couldn’t be opened',
    message: 'It may be damaged, or not downloaded to this phone yet. Your menu hasn’t changed.',
  },
  unsupportedFormat: {
    title: 'That kind of photo won’t work',
    message: 'Save it as a JPEG or take a screenshot of it, then choose that. Your menu hasn’t changed.',
  },
  tooLarge: {
    title: 'That photo is too large',
    message: 'Crop it or take a screenshot of it, then choose that. Your menu hasn’t changed.',
  },
  diskFull: {
    title: 'Your phone is out of space',
    message: 'Free up some storage, then add the photo again. Your menu hasn’t changed.',
  },
};

/** Shows the importer's progress in place, and its failures as dialogs. */
export function PhotoImportStatus({ importer }: { importer: PhotoImporter }): ReactElement | null {
  const styles = useStyles();
  const { systemSettings } = useServices();
  const state = useObservable(importer);
  const triggerHaptic = useHaptics();
  useAnnouncement(state.status === 'processing' ? PROGRESS_LABEL : null);
  useEffect(() => {
    if (state.status === 'failed') triggerHaptic('error');
  }, [state.status, triggerHaptic]);

  switch (state.status) {
    case 'idle':
    case 'picking':
      return null;
    case 'processing':
      return (
        <View style={styles.progressCard}>
          <Text variant="label">{PROGRESS_LABEL}</Text>
          <ProgressBar accessibilityLabel={PROGRESS_LABEL} progress={state.progress} />
        </View>
      );
    case 'permissionDenied':
      return (
        <Dialog
          picture={<LockedPhotosPicture />}
          title="Photo access is off"
          message="Allow it in your phone’s settings to use your own pictures. They only ever go to your TVs."
          action={{ label: 'Open phone settings', onPress: () => void systemSettings.openAppSettings() }}
          cancelLabel="Not now"
          onClose={importer.dismissFailure}
        />
      );
    case 'failed':
      return (
        <Dialog
          picture={<IconCircle icon={ImageOff} />}
          {...FAILURE_TEXT[state.reason]}
          action={
            state.reason === 'diskFull'
              ? undefined
              : { label: 'Choose another photo', onPress: state.retryImport }
          }
          cancelLabel="Close"
          onClose={importer.dismissFailure}
        />
      );
  }
}

const useStyles = createThemedStyles(colors => ({
  progressCard: {
    gap: SPACING.control,
    padding: SPACING.padding,
    borderRadius: RADIUS.group,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
}));
