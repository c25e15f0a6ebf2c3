import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A rectangle in window coordinates. */
export interface WindowFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type TabParams = {
  MenuList: undefined;
  ScreenList: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `thumbnailFrame` is where the preview grows from. */
  MenuEditor: { menuId: string; thumbnailFrame?: WindowFrame };
  ScreenDetail: { screenId: string };
  Schedule: { screenId: string };
  Backup: undefined;
  About: undefined;
  TvSetup: undefined;
  Privacy: undefined;
  LicenseList: undefined;
  License: { name: string };
};

export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

// Types every useNavigation() call, as the React Navigation documentation describes.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
