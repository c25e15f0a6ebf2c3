import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { formatAddress } from '../../network/client/playerAddress';
import { PreviewHeader } from '../../ui/PreviewHeader';
import { RouteContainer } from '../../ui/RouteContainer';
import { StatusDot } from '../../ui/StatusDot';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { ScreenThumbnail } from '../publish/ScreenThumbnail';
import type { ScreenStatus } from '../status/ScreenStatus';
import { CONNECTION_LABELS } from './screenText';

const TV_GLOW = '0 10px 48px #FFBA3B2E';

interface ScreenDetailLayoutProps {
  screen: ScreenStatus;
  footer: ReactNode;
  /** Sits above the footer, not over the panel, so that every control can still be reached. */
  snackbar: ReactNode;
  children: ReactNode;
}

/** The TV on a dark wall, above a panel. They scroll together, so a short phone can show the whole panel. */
export function ScreenDetailLayout({
  screen,
  footer,
  snackbar,
  children,
}: ScreenDetailLayoutProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { contentWidth, bottomPadding, isShort } = useLayout();
  const isOnline = screen.connection === 'online';
  const header = (
    <PreviewHeader
      title={screen.name}
      status={`${CONNECTION_LABELS[screen.connection]} · ${formatAddress(screen.address)}`}
      statusIcon={<StatusDot isOnline={isOnline} onlineColor="onPreviewSuccess" />}
      onBack={navigation.goBack}
    />
  );
  return (
    <RouteContainer background="previewBackground" isScrollable={false} header={header}>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={[styles.tv, isShort && styles.compactTv, isOnline && styles.glow]}>
          <ScreenThumbnail screen={screen} width={contentWidth} />
        </View>
        <View style={styles.panel}>{children}</View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottomPadding }]}>
        {snackbar}
        {footer}
      </View>
    </RouteContainer>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1 },
  tv: {
    alignSelf: 'center',
    marginTop: SPACING.section,
    marginBottom: SPACING.section + SPACING.control,
    borderRadius: RADIUS.field,
  },
  compactTv: { marginTop: SPACING.tiny, marginBottom: SPACING.padding },
  glow: { boxShadow: TV_GLOW },
  panel: {
    flexGrow: 1,
    gap: SPACING.group,
    padding: SPACING.margin,
    paddingBottom: SPACING.group,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.backgroundSheet,
  },
  footer: {
    gap: SPACING.control,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.control,
    backgroundColor: colors.backgroundSheet,
  },
}));
