import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MenuDocument } from '../../domain/menuDocument';
import type { Screen } from '../../domain/screen';
import { Dialog } from '../../ui/Dialog';
import { StatusDot } from '../../ui/StatusDot';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SHADOW, SPACING } from '../../ui/tokens';
import { getTvPictureWidth, TvFrame } from '../../ui/TvFrame';
import { formatList } from '../../ui/wording';
import { MenuPicture } from './MenuPicture';

const TV_WIDTH = 240;
const LABEL_OVERLAP = 15;

interface DeleteRefusedDialogProps {
  menu: MenuDocument;
  /** The screens to which `menu` is assigned. */
  screens: [Screen, ...Screen[]];
  onClose(): void;
}

export function DeleteRefusedDialog({ menu, screens, onClose }: DeleteRefusedDialogProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const [firstScreen, ...otherScreens] = screens;
  const hasSeveralScreens = otherScreens.length > 0;

  const picture = (
    <View aria-hidden style={styles.picture}>
      <TvFrame width={TV_WIDTH}>
        <MenuPicture menu={menu} width={getTvPictureWidth(TV_WIDTH)} />
      </TvFrame>
      <View style={styles.label}>
        <StatusDot isOnline={firstScreen.online} />
        <Text variant="footnote" weight="semibold" numberOfLines={1} style={styles.screenName}>
          {hasSeveralScreens ? `${firstScreen.name} +${otherScreens.length}` : firstScreen.name}
        </Text>
      </View>
    </View>
  );

  return (
    <Dialog
      picture={picture}
      title={`Can’t delete ${menu.name} yet`}
      message={
        <>
          It’s assigned to <Text weight="semibold">{formatList(screens.map(screen => screen.name))}</Text>.
          Give {hasSeveralScreens ? 'those screens' : 'that screen'} another menu first.
        </>
      }
      action={{
        label: `Change ${firstScreen.name}’s menu`,
        onPress: () => navigation.navigate('ScreenDetail', { screenId: firstScreen.id }),
      }}
      cancelLabel={`Keep ${menu.name}`}
      onClose={onClose}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  picture: { alignItems: 'center' },
  label: {
    maxWidth: TV_WIDTH - 2 * SPACING.padding,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    marginTop: -LABEL_OVERLAP,
    paddingHorizontal: SPACING.group,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  screenName: { flexShrink: 1 },
}));
