import { device } from '../device';
import { renderInto } from '../renderInto';
import { loadInterfaceFonts } from '../shell/loadInterfaceFonts';
import { Workbench } from './Workbench';

device.updateState({ isInForeground: true });
void loadInterfaceFonts();
renderInto('workbench', <Workbench />);
