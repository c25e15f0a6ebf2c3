import type { SkCanvas, SkData, SkImage, SkPicture, SkRuntimeEffect } from '@shopify/react-native-skia';
import type { FallbackFonts } from '../../services/FallbackFonts';
import type { AssetName, ImageAssetName } from '../assets/bundledAssets';
import { createPainter } from '../drawing/createPainter';
import { createShapeCache } from '../drawing/createShapeCache';
import { runInScope } from '../drawing/DisposalScope';
import type { DrawingResources, ShapeCache } from '../drawing/DrawingResources';
import { PHOTO_SCRIM_SHADER } from '../drawing/photoScrimShader';
import { IMAGE_FORMATS, type ImageFormat, type SkiaApi } from '../drawing/skiaEnums';
import { BOARD_BOUNDS } from '../layout/boardGeometry';
import type { SlideLayout } from '../layout/SlideLayout';
import type { Composition, Scene } from '../scenes/Scene';
import { createFontLibrary, type FontLibrary } from '../text/createFontLibrary';
import { createTypesetters, type Typesetter } from '../text/createTypesetters';
import { createLoadOnceCache } from './createLoadOnceCache';
import { createPageLayouts, type PageLayouts } from './createPageLayouts';
import { createPhotoCache, type PhotoCache } from './createPhotoCache';
import type { PageInput } from './PageInput';
import { rasterizeDrawing } from './rasterizeDrawing';
import { rasterizeInBands } from './rasterizeInBands';

const JPEG_QUALITY = 90;

/** What differs between the phone, a browser and Node. */
interface BoardPlatform {
  skia: SkiaApi;
  fallbackFonts: FallbackFonts;
  loadAsset(asset: AssetName): Promise<SkData>;
  /** Resolves to null if the photo's file is missing. */
  loadPhoto(imageId: string): Promise<SkData | null>;
}

/** Lays out and draws scenes. It loads fonts, textures and photos when a scene first needs them. */
export class BoardEngine {
  private readonly fonts: FontLibrary;
  private readonly getTypesetter: (locale: string) => Typesetter;
  private readonly layouts: PageLayouts;
  private readonly photos: PhotoCache;
  private readonly shapes: ShapeCache;
  private readonly assetImages = createLoadOnceCache<SkImage>();
  private scrimEffect: SkRuntimeEffect | null = null;

  constructor(private readonly platform: BoardPlatform) {
    this.fonts = createFontLibrary(platform.skia, platform.loadAsset, platform.fallbackFonts);
    this.getTypesetter = createTypesetters(platform.skia, this.fonts);
    this.layouts = createPageLayouts(this.getTypesetter);
    this.photos = createPhotoCache(platform.skia, platform.loadPhoto);
    this.shapes = createShapeCache(platform.skia, asset => this.getAssetImage(asset));
  }

  /** Returns a page's slides only if they are cached. */
  findPageLayout(input: PageInput): SlideLayout[] | null {
    return this.layouts.findLayout(input) ?? null;
  }

  /** Lays out a page at once. Returns null if its fonts are not loaded. */
  tryLayoutPage(input: PageInput): SlideLayout[] | null {
    return (
      this.findPageLayout(input) ??
      (this.fonts.hasFonts(input.fontRequest) ? this.layouts.layoutPage(input) : null)
    );
  }

  async layoutPage(input: PageInput): Promise<SlideLayout[]> {
    await this.fonts.loadFonts(input.fontRequest);
    return this.layouts.layoutPage(input);
  }

  /** Loads everything that the scene draws with. */
  async loadScene(scene: Scene): Promise<Composition> {
    await Promise.all([
      this.fonts.loadFonts(scene.fontRequest),
      ...scene.images.map(asset => this.loadAssetImage(asset)),
    ]);
    const composition = this.composeScene(scene);
    await Promise.all(composition.photos.map(this.photos.loadPhoto));
    return composition;
  }

  /** Records the scene in board pixels, or returns null if anything is not loaded. The caller disposes of it. */
  tryRecordScene(scene: Scene): SkPicture | null {
    if (!this.fonts.hasFonts(scene.fontRequest) || !scene.images.every(this.assetImages.get)) return null;
    const composition = this.composeScene(scene);
    if (composition.photos.some(photo => this.photos.getPhoto(photo) === undefined)) return null;
    return runInScope(scope => {
      const recorder = scope.add(this.platform.skia.PictureRecorder());
      const canvas = recorder.beginRecording(BOARD_BOUNDS[scene.orientation]);
      composition.draw(createPainter(canvas, this.getResources(scene.fontRequest.locale), scope));
      return recorder.finishRecordingAsPicture();
    });
  }

  /** Loads and records the scene. The caller disposes of the picture. */
  async recordScene(scene: Scene): Promise<SkPicture> {
    await this.loadScene(scene);
    // Another scene that loads meanwhile can evict one of this scene's photos.
    return this.tryRecordScene(scene) ?? this.recordScene(scene);
  }

  /**
   * Draws the scene at `scale` pixels per board pixel. The caller disposes of the image. With `yieldThread` it draws
   * in steps, and awaits that between them.
   */
  async renderScene(scene: Scene, scale = 1, yieldThread?: () => Promise<void>): Promise<SkImage> {
    const { skia } = this.platform;
    const bounds = BOARD_BOUNDS[scene.orientation];
    const picture = await this.recordScene(scene);
    const draw = (canvas: SkCanvas): void => canvas.drawPicture(picture);
    try {
      if (yieldThread) return await rasterizeInBands(skia, bounds, scale, draw, yieldThread);
      return rasterizeDrawing(skia, bounds, scale, draw);
    } finally {
      picture.dispose();
    }
  }

  /** Returns the scene as the bytes of an image file. */
  async encodeScene(
    scene: Scene,
    format: ImageFormat,
    scale = 1,
    yieldThread?: () => Promise<void>,
  ): Promise<Uint8Array> {
    const image = await this.renderScene(scene, scale, yieldThread);
    return runInScope(scope => scope.add(image).encodeToBytes(IMAGE_FORMATS[format], JPEG_QUALITY));
  }

  private composeScene(scene: Scene): Composition {
    return scene.compose({
      measurer: this.getTypesetter(scene.fontRequest.locale),
      layoutPage: this.layouts.layoutPage,
    });
  }

  /** Skia decodes the image when it is first drawn, into a cache of its own that has a size limit. */
  private loadAssetImage(asset: ImageAssetName): Promise<void> {
    return this.assetImages.load(asset, async () => {
      const image = this.platform.skia.Image.MakeImageFromEncoded(await this.platform.loadAsset(asset));
      if (!image) throw new Error(`The data of asset "${asset}" is not an image`);
      return image;
    });
  }

  private getAssetImage(asset: ImageAssetName): SkImage {
    const image = this.assetImages.get(asset);
    if (!image) throw new Error(`Asset "${asset}" is drawn but is missing from the scene's images`);
    return image;
  }

  private getScrimEffect(): SkRuntimeEffect {
    this.scrimEffect ??= this.platform.skia.RuntimeEffect.Make(PHOTO_SCRIM_SHADER);
    if (!this.scrimEffect) throw new Error('PHOTO_SCRIM_SHADER did not compile');
    return this.scrimEffect;
  }

  private getResources(locale: string): DrawingResources {
    return {
      skia: this.platform.skia,
      typesetter: this.getTypesetter(locale),
      shapes: this.shapes,
      getPhoto: photo => this.photos.getPhoto(photo) ?? null,
      getAssetImage: asset => this.getAssetImage(asset),
      getScrimEffect: () => this.getScrimEffect(),
    };
  }
}
