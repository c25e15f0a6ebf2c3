import bitter from '@expo-google-fonts/bitter/800ExtraBold/Bitter_800ExtraBold.ttf';
import bitterItalic from '@expo-google-fonts/bitter/500Medium_Italic/Bitter_500Medium_Italic.ttf';
import comfortaa from '@expo-google-fonts/comfortaa/700Bold/Comfortaa_700Bold.ttf';
import ebGaramond from '@expo-google-fonts/eb-garamond/600SemiBold/EBGaramond_600SemiBold.ttf';
import ebGaramondItalic from '@expo-google-fonts/eb-garamond/500Medium_Italic/EBGaramond_500Medium_Italic.ttf';
import ibmPlexMono from '@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf';
import lobster from '@expo-google-fonts/lobster/400Regular/Lobster_400Regular.ttf';
import oswald from '@expo-google-fonts/oswald/500Medium/Oswald_500Medium.ttf';
import playfairDisplay from '@expo-google-fonts/playfair-display/800ExtraBold/PlayfairDisplay_800ExtraBold.ttf';
import sacramento from '@expo-google-fonts/sacramento/400Regular/Sacramento_400Regular.ttf';
import shantellSans from '@expo-google-fonts/shantell-sans/500Medium/ShantellSans_500Medium.ttf';
import sourceSans3 from '@expo-google-fonts/source-sans-3/500Medium/SourceSans3_500Medium.ttf';
import chalkCherries from '../../../assets/board/ornaments/chalk-cherries.png';
import chalkCitrus from '../../../assets/board/ornaments/chalk-citrus.png';
import chalkCup from '../../../assets/board/ornaments/chalk-cup.png';
import chalkCutlery from '../../../assets/board/ornaments/chalk-cutlery.png';
import chalkHerb from '../../../assets/board/ornaments/chalk-herb.png';
import chalkWheat from '../../../assets/board/ornaments/chalk-wheat.png';
import linenSprig from '../../../assets/board/ornaments/linen-sprig.png';
import paperBowls from '../../../assets/board/ornaments/paper-bowls.png';
import paperFlower from '../../../assets/board/ornaments/paper-flower.png';
import paperStar from '../../../assets/board/ornaments/paper-star.png';
import paperWheat from '../../../assets/board/ornaments/paper-wheat.png';
import woodgrainScroll from '../../../assets/board/ornaments/woodgrain-scroll.png';
import chalkDust from '../../../assets/board/textures/chalk-dust.png';
import chalkLandscape from '../../../assets/board/textures/chalk-landscape.jpg';
import chalkPortrait from '../../../assets/board/textures/chalk-portrait.jpg';
import linenLandscape from '../../../assets/board/textures/linen-landscape.jpg';
import linenPortrait from '../../../assets/board/textures/linen-portrait.jpg';
import neonLandscape from '../../../assets/board/textures/neon-landscape.jpg';
import neonPortrait from '../../../assets/board/textures/neon-portrait.jpg';
import paperLandscape from '../../../assets/board/textures/paper-landscape.jpg';
import paperPortrait from '../../../assets/board/textures/paper-portrait.jpg';
import slateLandscape from '../../../assets/board/textures/slate-landscape.jpg';
import slatePortrait from '../../../assets/board/textures/slate-portrait.jpg';
import woodgrainLandscape from '../../../assets/board/textures/woodgrain-landscape.jpg';
import woodgrainPortrait from '../../../assets/board/textures/woodgrain-portrait.jpg';

/** Keys are paths under `@expo-google-fonts`, so Node can read the same files without a bundler. */
const FONT_ASSETS = {
  'bitter/800ExtraBold/Bitter_800ExtraBold.ttf': bitter,
  'bitter/500Medium_Italic/Bitter_500Medium_Italic.ttf': bitterItalic,
  'comfortaa/700Bold/Comfortaa_700Bold.ttf': comfortaa,
  'eb-garamond/600SemiBold/EBGaramond_600SemiBold.ttf': ebGaramond,
  'eb-garamond/500Medium_Italic/EBGaramond_500Medium_Italic.ttf': ebGaramondItalic,
  'ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf': ibmPlexMono,
  'lobster/400Regular/Lobster_400Regular.ttf': lobster,
  'oswald/500Medium/Oswald_500Medium.ttf': oswald,
  'playfair-display/800ExtraBold/PlayfairDisplay_800ExtraBold.ttf': playfairDisplay,
  'sacramento/400Regular/Sacramento_400Regular.ttf': sacramento,
  'shantell-sans/500Medium/ShantellSans_500Medium.ttf': shantellSans,
  'source-sans-3/500Medium/SourceSans3_500Medium.ttf': sourceSans3,
};

/** Keys are paths under `assets/board`. */
const IMAGE_ASSETS = {
  'ornaments/chalk-cherries.png': chalkCherries,
  'ornaments/chalk-citrus.png': chalkCitrus,
  'ornaments/chalk-cup.png': chalkCup,
  'ornaments/chalk-cutlery.png': chalkCutlery,
  'ornaments/chalk-herb.png': chalkHerb,
  'ornaments/chalk-wheat.png': chalkWheat,
  'ornaments/linen-sprig.png': linenSprig,
  'ornaments/paper-bowls.png': paperBowls,
  'ornaments/paper-flower.png': paperFlower,
  'ornaments/paper-star.png': paperStar,
  'ornaments/paper-wheat.png': paperWheat,
  'ornaments/woodgrain-scroll.png': woodgrainScroll,
  'textures/chalk-dust.png': chalkDust,
  'textures/chalk-landscape.jpg': chalkLandscape,
  'textures/chalk-portrait.jpg': chalkPortrait,
  'textures/linen-landscape.jpg': linenLandscape,
  'textures/linen-portrait.jpg': linenPortrait,
  'textures/neon-landscape.jpg': neonLandscape,
  'textures/neon-portrait.jpg': neonPortrait,
  'textures/paper-landscape.jpg': paperLandscape,
  'textures/paper-portrait.jpg': paperPortrait,
  'textures/slate-landscape.jpg': slateLandscape,
  'textures/slate-portrait.jpg': slatePortrait,
  'textures/woodgrain-landscape.jpg': woodgrainLandscape,
  'textures/woodgrain-portrait.jpg': woodgrainPortrait,
};

export const BUNDLED_ASSETS = { ...FONT_ASSETS, ...IMAGE_ASSETS };

export type FontAssetName = keyof typeof FONT_ASSETS;
export type ImageAssetName = keyof typeof IMAGE_ASSETS;
export type AssetName = FontAssetName | ImageAssetName;
