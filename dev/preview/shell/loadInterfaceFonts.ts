const FONT_URLS = import.meta.glob<string>('../../../assets/fonts/*.ttf', { eager: true, import: 'default' });

/** Registers each font under its file name, which is the family name that both phone platforms resolve. */
export async function loadInterfaceFonts(): Promise<void> {
  const fonts = Object.entries(FONT_URLS).map(
    ([path, url]) => new FontFace(path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length), `url(${url})`),
  );
  for (const font of await Promise.all(fonts.map(font => font.load()))) document.fonts.add(font);
}
