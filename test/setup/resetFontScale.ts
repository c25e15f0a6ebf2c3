import { setFontScale } from '../support/setFontScale';

// The preset's window has a fontScale of 2, which selects the large-text layouts.
beforeEach(() => setFontScale(1));
