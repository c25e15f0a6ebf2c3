import { Picture } from '@shopify/react-native-skia';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { flushPromises } from '../../../test/fakes/fakeClock';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createTestPayload } from '../../../test/factories/menus';
import { createBoardMenu, createItems } from '../../../test/support/boardTestHelpers';
import { ServicesContext } from '../../services/ServicesContext';
import { createSlideScene } from '../scenes/createSlideScene';
import { Board } from './Board';
import { BoardProvider } from './BoardProvider';
import { BoardThumbnail } from './BoardThumbnail';
import { useMenuSlides } from './useMenuSlides';

let services;

beforeEach(() => {
  services = createFakeServices();
});

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <BoardProvider>{children}</BoardProvider>
    </ServicesContext>
  );
}

const finishLoading = () => act(flushPromises);
const advanceTime = durationMs => act(() => services.clock.advanceTime(durationMs));
const createScene = (name, settings) =>
  createSlideScene(createBoardMenu({ items: [{ name }] }, settings), 'en-GB');

describe('Board', () => {
  const createBoard = scene => <Board scene={scene} width={320} accessibilityLabel="Preview of Mains" />;
  const listPictures = () => screen.UNSAFE_queryAllByType(Picture).map(picture => picture.props.picture);

  async function renderBoard(scene) {
    render(createBoard(scene), { wrapper: Providers });
    await finishLoading();
  }

  test('a portrait board is taller than wide', async () => {
    await renderBoard(createScene('Steak', { orientation: 'portrait' }));

    expect(screen.getByRole('img', { name: 'Preview of Mains' })).toHaveStyle({ height: (320 * 16) / 9 });
  });

  test('a keystroke replaces the picture in the same render', async () => {
    await renderBoard(createScene('Stea'));
    const [previousPicture] = listPictures();

    screen.rerender(createBoard(createScene('Steak')));

    expect(listPictures().map(picture => picture === previousPicture)).toEqual([false]);
  });

  test('the previous picture stays while a style loads', async () => {
    await renderBoard(createScene('Steak'));
    const [previousPicture] = listPictures();

    screen.rerender(createBoard(createScene('Steak', { styleId: 'paper' })));

    expect(listPictures().map(picture => picture === previousPicture)).toEqual([true]);
    await finishLoading();
  });

  test('the previous style fades out over the new one', async () => {
    await renderBoard(createScene('Steak'));
    const [previousPicture] = listPictures();

    screen.rerender(createBoard(createScene('Steak', { styleId: 'paper' })));
    await finishLoading();

    expect(listPictures().map(picture => picture === previousPicture)).toEqual([false, true]);
  });

  test('the previous style is removed after the fade', async () => {
    await renderBoard(createScene('Steak'));
    screen.rerender(createBoard(createScene('Steak', { styleId: 'paper' })));
    await finishLoading();

    await advanceTime(500);

    expect(listPictures()).toHaveLength(1);
  });

  test('a fading picture is not freed while a busy thread delays its removal', async () => {
    await renderBoard(createScene('Steak'));
    const dispose = jest.spyOn(listPictures()[0], 'dispose');
    screen.rerender(createBoard(createScene('Steak', { styleId: 'paper' })));
    await finishLoading();

    // React renders nothing until the end of this call.
    await advanceTime(2000);
    jest.runOnlyPendingTimers();

    expect(dispose).not.toHaveBeenCalled();
  });

  test('a replaced picture is freed', async () => {
    await renderBoard(createScene('Stea'));
    const dispose = jest.spyOn(listPictures()[0], 'dispose');

    screen.rerender(createBoard(createScene('Steak')));
    await advanceTime(2000);
    jest.runOnlyPendingTimers();

    expect(dispose).toHaveBeenCalled();
  });
});

describe('BoardThumbnail', () => {
  const createThumbnail = scene => <BoardThumbnail scene={scene} width={100} backgroundColor="black" />;
  const listImages = () => screen.queryAllByTestId('board-thumbnail-image', { includeHiddenElements: true });
  const listUris = () => listImages().map(image => image.props.source.uri);

  async function renderEditedThumbnail() {
    render(createThumbnail(createScene('Steak')), { wrapper: Providers });
    await finishLoading();
    await advanceTime(1000);
    fireEvent(listImages()[0], 'load');
    const [previousUri] = listUris();
    screen.rerender(createThumbnail(createScene('Lamb')));
    await advanceTime(1000);
    return previousUri;
  }

  test('the previous picture stays under a new one that is not decoded yet', async () => {
    const previousUri = await renderEditedThumbnail();

    expect(listUris().map(uri => uri === previousUri)).toEqual([true, false]);
  });

  test('the previous picture is removed once the new one is decoded', async () => {
    const previousUri = await renderEditedThumbnail();

    fireEvent(listImages()[1], 'load');

    expect(listUris().map(uri => uri === previousUri)).toEqual([false]);
  });
});

describe('useMenuSlides', () => {
  const longItems = createItems(30, {
    description: 'With buttered greens, new potatoes and a jug of red wine gravy',
  });
  const { menu } = createTestPayload({
    pages: ['Starters', 'Mains'].map(title => ({ title, items: longItems })),
  });

  async function renderSlides() {
    const { result } = renderHook(() => useMenuSlides(menu, 'en-GB', menu.pages[0].id), {
      wrapper: Providers,
    });
    await finishLoading();
    return () => result.current.map(slide => slide.pageIndex);
  }

  test('only the active page is laid out at first', async () => {
    const listPageIndexes = await renderSlides();

    expect(listPageIndexes()).toEqual([0, 0, 1]);
  });

  test('the other pages are laid out when the app is idle', async () => {
    const listPageIndexes = await renderSlides();

    await advanceTime(1000);

    expect(listPageIndexes()).toEqual([0, 0, 1, 1]);
  });
});
